export const createFiles = () => ({});
