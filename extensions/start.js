export function startExtensions() {}
