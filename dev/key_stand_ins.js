export const createKeyStandIns = () => ({});
