export const createExtensionStandIns = () => ({});

export function attachWorkbench() {}
