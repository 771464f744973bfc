// Calls the listener whenever the session's vault changes inside, or is swapped for another or for none.
export function followVault(state, listener) {
    let followed = null;
    let unsubscribe;
    state.subscribe(() => {
        const { vault } = state.getState();
        if (vault === followed) return;
        unsubscribe?.();
        followed = vault;
        unsubscribe = vault?.subscribe(() => listener(vault));
        listener(vault);
    });
}
