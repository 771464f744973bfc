import { Refusal } from '../vault/refusal.js';
import { storedVaultIds } from '../vault/store/stored_vaults.js';
import { discarding, ringFor } from './keyring.js';

export function createErasing({ parts, state, keyring, sync, opener }) {
    // One write drops the old key and lists what is left to erase. The opener does that, now or after a crash.
    async function startOver(toBar = []) {
        const ring = keyring.get();
        const vaultIds = [...(await storedVaultIds(parts)), ring?.vaultId].filter(Boolean);
        await keyring.overwrite(async () => ({
            ...(await ringFor(parts)),
            sync: 'off',
            erasing: true,
            discarded: discarding(ring, vaultIds),
            barred: [...(ring?.barred ?? []), ...toBar],
        }));
        await opener.settle();
    }

    async function syncOrRefuse(message) {
        try {
            await sync.now();
        } catch (cause) {
            throw new Refusal('not_synced', `${message} ${cause.message}`, { cause });
        }
    }

    async function purgeEverywhere() {
        const unsent = "Your notes are deleted here, but your other devices haven't been told yet.";
        await syncOrRefuse("Nothing was deleted, because your other devices can't be told.");
        await state.getState().vault.records.purgeEverything();
        await syncOrRefuse(unsent);
        if (sync.getState().waiting > 0) throw new Refusal('not_synced', `${unsent} Try again.`);
    }

    return {
        async erase(scope) {
            if (scope === 'everywhere') await purgeEverywhere();
            await startOver();
        },
        // The cloud account may still hold the old key, and must not be a way around the passcode.
        forgotPasscode: () => startOver(parts.cloud ? [keyring.get().vaultId] : []),
    };
}
