import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../../sync/http_client.js';
import { createSync } from '../../../sync/sync.js';
import { deriveKeys, VAULT_KEY_SIZE } from '../../../vault/keys/vault_keys.js';
import { makePasscode } from '../../../vault/locks/passcode.js';
import { openVault } from '../../../vault/vault.js';
import { createNodeParts } from '../../support/node_parts.js';

// Another of the user's devices: a real vault in Node, with a cloud account of its own. Fill it, `await sync()`,
// and `openDevice({account})` joins it, which is far quicker than typing a library in.
export async function openOtherDevice({ serverAddress, cloudAddress }) {
    const parts = createNodeParts();
    const key = parts.crypto.getRandomValues(new Uint8Array(VAULT_KEY_SIZE));
    const keys = await deriveKeys(parts, key);
    const vault = await openVault(parts, keys);
    const engine = createSync({
        vault,
        client: createHttpClient({ address: serverAddress, token: keys.token }),
    });
    const account = randomUUID();
    const body = JSON.stringify({ key: parts.codec.toBase64(key), createdAt: 0 });
    await fetch(`${cloudAddress}/cloud/${account}/key.${keys.id}`, { method: 'POST', body });

    async function setPasscode(code) {
        const id = vault.newId();
        await vault.security.savePasscodes([{ id, ...(await makePasscode(parts, code)) }]);
        return { passcodeIds: [id] };
    }

    return { vault, account, setPasscode, sync: () => engine.now() };
}
