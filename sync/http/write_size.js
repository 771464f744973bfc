import { LIMITS } from '../../vault/limits.js';
import { SyncFailure } from '../sync_failure.js';

const MAX_CIPHER_LENGTH = Math.ceil(LIMITS.sealedSize / 3) * 4;

// Checked before sending: a server that hangs up on an oversized upload looks like a lost connection.
export function checkSize({ cipher, bytes }) {
    if (cipher?.length > MAX_CIPHER_LENGTH || bytes?.length > LIMITS.sealedSize) {
        throw new SyncFailure('rejected', 'This is too large to sync.');
    }
}
