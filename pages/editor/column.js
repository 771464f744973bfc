// Lines stay at a length that is easy to read, however wide the pane.
export const COLUMN = { width: '100%', maxWidth: 660, alignSelf: 'center' };
export const PADDED_COLUMN = { ...COLUMN, paddingHorizontal: 16 };
