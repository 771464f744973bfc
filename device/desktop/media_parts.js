export const createMediaParts = () => ({});
