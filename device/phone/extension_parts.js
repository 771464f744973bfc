export const createExtensionParts = () => ({});
