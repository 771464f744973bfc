export function usePasscode() {
    return { unlock: async () => true, ask: async () => null, ensureSet: async () => false };
}
