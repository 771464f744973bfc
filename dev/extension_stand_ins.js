export const createExtensionStandIns = () => ({});
