export const createKeyParts = () => ({});
