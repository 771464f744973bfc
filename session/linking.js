import { keyToPhrase, phraseToKey } from '../vault/keys/recovery_phrase.js';
import { Refusal } from '../vault/refusal.js';
import { storedVaultIds } from '../vault/store/stored_vaults.js';
import { publishAddress } from './cloud_keys.js';
import { randomSecret } from './key_wrap.js';
import { keysOf } from './keyring.js';
import { recoverWith } from './launch.js';
import { readLinkCode, writeLinkCode } from './link_code.js';
import { cancellingMove, cloudJoin, startingMove } from './move.js';
import { addressOf, cleanAddress } from './server_address.js';

// `proof` comes from the passcode check, and is needed wherever a passcode is set.
export function createLinking({ parts, state, keyring, account, passcodes, sync, opener, cloudFollower }) {
    const currentAddress = () => addressOf(parts, keyring.get());
    const readPhrase = async (phrase) => parts.codec.toBase64(await phraseToKey(phrase));

    async function hasSpace(address, key) {
        const { token } = await keysOf(parts, key);
        try {
            const { until } = await parts.connect({ address, token }).pull(new Date().toISOString());
            return until !== null;
        } catch (cause) {
            if (cause.kind === 'closed')
                throw new Refusal('bad_phrase', 'This phrase was replaced. Use the new one.');
            throw cause.kind ? new Refusal('bad_address', cause.message, { cause }) : cause;
        }
    }

    async function startMove(proof, change) {
        passcodes.requireProof(proof);
        const { vault } = state.getState();
        await vault.flushDrafts();
        if (vault.hasUnsaved())
            throw new Refusal('unsaved', "A note couldn't be saved. Free some space first.");
        await keyring.update((ring) => !ring.move && ring.keys && change(ring));
        await opener.settle();
    }

    // A server holds nothing for an empty library, and would turn away the device that tries to join it.
    async function ensureSpace() {
        const { records, security } = state.getState().vault;
        if (records.count() === 0) await security.setAppLockForNewDevices(false);
    }

    async function setSync(choice) {
        await keyring.update(() => ({ sync: choice }));
        await cloudFollower.look();
        await sync.refresh();
    }

    return {
        async turnOn() {
            await ensureSpace();
            await setSync('on');
        },
        followCloud: () => setSync('auto'),
        async reveal(proof) {
            passcodes.requireProof(proof);
            if (sync.getState().mode === 'on') await ensureSpace();
            const key = keyring.get().keys.current;
            return {
                phrase: await keyToPhrase(parts.codec.fromBase64(key)),
                code: writeLinkCode(key, currentAddress()),
            };
        },
        readCode: (text) => readLinkCode(parts, text),

        async setAddress(text) {
            const address = cleanAddress(parts, text);
            // Asked under a key of no worth, so that a mistyped host never gets this vault's token.
            await hasSpace(address, randomSecret(parts));
            await cloudFollower.betweenLooks(async () => {
                const ring = keyring.get();
                const isShared = account.getState().isSignedIn && ring.sync !== 'off';
                if (isShared) await publishAddress(parts.cloud, ring.vaultId, address);
                await keyring.update(() => ({ address }));
            });
            await cloudFollower.look();
            await sync.refresh();
        },

        // Checks a phrase, and that the server holds something for it. What it gives is for join().
        async findLibrary(phrase, addressText = currentAddress()) {
            const key = await readPhrase(phrase);
            const address = cleanAddress(parts, addressText);
            if (!(await hasSpace(address, key))) {
                const message =
                    'The server holds nothing for this phrase. Check that your other device has synced.';
                throw new Refusal('bad_phrase', message);
            }
            const { id } = await keysOf(parts, key);
            return { vaultId: id, key, address, isCurrent: id === keyring.get().vaultId };
        },
        async join({ vaultId, key, address, isCurrent }, proof) {
            const arrival = { sync: 'on', address: address === parts.server.address ? null : address };
            if (isCurrent) await keyring.update(() => arrival);
            else
                await startMove(proof, (ring) => startingMove(ring, { kind: 'join', vaultId, key, arrival }));
        },
        joinOffer(proof) {
            const { offer } = account.getState();
            return startMove(proof, (ring) => offer && cloudJoin(ring, offer));
        },
        async replaceKey(proof) {
            const key = randomSecret(parts);
            const move = { kind: 'replace', vaultId: (await keysOf(parts, key)).id, key };
            await startMove(proof, (ring) => startingMove(ring, { ...move, arrival: { isPhraseNew: true } }));
        },
        confirmPhraseSaved: () => keyring.update(() => ({ isPhraseNew: false })),
        async cancelMove() {
            await keyring.update((ring) => ring.move && ring.keys && cancellingMove(ring));
            await opener.settle();
        },

        async recover(phrase) {
            const key = await readPhrase(phrase);
            if (!(await storedVaultIds(parts)).includes((await keysOf(parts, key)).id)) {
                throw new Refusal('bad_phrase', "This phrase isn't the one for the notes on this device");
            }
            await recoverWith(parts, keyring, key, { sync: 'on' });
            await opener.settle();
        },
    };
}
