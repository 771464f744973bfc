const fieldsByVault = new WeakMap();

function fieldsOf(vault) {
    if (!fieldsByVault.has(vault)) {
        const fields = new Map();
        fieldsByVault.set(vault, fields);
        vault.holdUnsaved({
            hasUnsaved: () => [...fields.values()].some((field) => field.hasUnsaved()),
            flush: () => Promise.all([...fields.values()].map((field) => field.flush())),
        });
    }
    return fieldsByVault.get(vault);
}

// A field with typing in it is held here, apart from its screen. The vault then saves it before a lock or an
// unload, and text that can't be saved is still there when the user comes back.
export const heldField = (vault, key) => fieldsOf(vault).get(key);
export const holdField = (vault, key, field) => void fieldsOf(vault).set(key, field);
export const releaseField = (vault, key) => void fieldsOf(vault).delete(key);
