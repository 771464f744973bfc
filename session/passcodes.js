import { createLockout } from '../vault/locks/lockout.js';
import { findOpened, makePasscode } from '../vault/locks/passcode.js';
import { Refusal } from '../vault/refusal.js';
import { followVault } from './follow_vault.js';
import { createStore } from './store.js';

const fingerprint = (passcodes) => String(passcodes.map(({ id, salt }) => id + salt).sort());

export function createPasscodes({ parts, state, keyring }) {
    const store = createStore({ isSet: false, isSplit: false, waitSeconds: 0 });
    const lockout = createLockout(parts, () =>
        store.set({ waitSeconds: Math.ceil(lockout.waitMs() / 1000) }),
    );
    const list = () => state.getState().vault?.security.passcodes() ?? [];
    let wrapped = null;

    const isSet = () => list().length > 0 || (!state.getState().vault && Boolean(keyring.get()?.wraps));
    const isSplit = () => new Set(list().map(({ hash }) => hash)).size > 1;
    const publish = () => store.set({ isSet: isSet(), isSplit: isSplit() });

    // The app lock follows the vault's passcodes, wherever they were changed.
    function rewrap(passcodes) {
        const { vaultId } = state.getState();
        return keyring.update(async (ring) => {
            const applies = ring.wraps && ring.keys && ring.vaultId === vaultId && passcodes.length > 0;
            const isStale = applies && fingerprint(ring.wraps) !== fingerprint(passcodes);
            return isStale && { wraps: await keyring.wrapUnder(passcodes) };
        });
    }

    keyring.subscribe(publish);
    followVault(state, () => {
        publish();
        if (wrapped === fingerprint(list())) return;
        wrapped = fingerprint(list());
        if (keyring.get()?.wraps) rewrap(list()).catch(() => (wrapped = null));
    });

    function provenIds(proof) {
        const ids = list().map(({ id }) => id);
        const proven = ids.filter((id) => proof?.passcodeIds.includes(id));
        if (ids.length > 0 && proven.length === 0) throw new Refusal('locked', 'Enter your passcode first');
        return proven;
    }

    async function save(ids, { hash, salt }) {
        const changed = ids.map((id) => ({ id, hash, salt }));
        // Both codes open the app until the vault has the new one, so a crash here locks nobody out.
        await rewrap([...list(), ...changed]);
        try {
            await state.getState().vault.security.savePasscodes(changed);
        } finally {
            await rewrap(list());
        }
    }

    async function check(code) {
        const passcodes = list();
        if (passcodes.length === 0) throw new Refusal('no_passcode', 'No passcode is set');
        const result = await lockout.attempt(() => findOpened(parts, code, passcodes), passcodes.length);
        // Two devices that chose the same digits need not be asked about it. A failed save is tried next time.
        const opened = passcodes.filter(({ id }) => result.proof?.passcodeIds.includes(id));
        if (
            opened.some(({ salt }) => salt !== opened[0].salt) &&
            fingerprint(list()) === fingerprint(passcodes)
        ) {
            await save(result.proof.passcodeIds, opened[0]).catch(() => {});
        }
        return result;
    }

    const api = {
        getState: store.getState,
        subscribe: store.subscribe,
        waitMs: lockout.waitMs,
        isSet,
        // True when two devices each set a first passcode, and neither opens what the other locked.
        isSplit,
        check,
        async set(code) {
            const passcode = await makePasscode(parts, code);
            if (isSet()) throw new Refusal('passcode_exists', 'A passcode has already been set');
            const id = state.getState().vault.newId();
            await save([id], passcode);
            return { passcodeIds: [id] };
        },
        async change(proof, code) {
            await save(provenIds(proof), await makePasscode(parts, code));
        },
        // Makes two passcodes one. The code behind `keptProof` opens everything afterwards.
        async unite(keptProof, otherProof) {
            const kept = provenIds(keptProof);
            const ids = [...new Set([...kept, ...provenIds(otherProof)])];
            if (ids.length === kept.length) throw new Refusal('same_passcode', 'Enter the other passcode');
            const passcode = list().find(({ id }) => id === kept[0]);
            await save(ids, passcode);
        },
    };

    return { api, lockout, list, requireProof: provenIds };
}
