import { Refusal } from '../../vault/refusal.js';

export function proofOf({ proof, wrong }) {
    if (!proof) throw new Refusal('wrong_passcode', wrong ? 'Wrong passcode' : 'Try again');
    return proof;
}

// A right code can still fail here, when two devices each set a passcode of their own.
export async function openLocks(vault, ids, proof) {
    if (!(await vault.unlock(ids, proof))) {
        throw new Refusal('other_passcode', 'Enter the passcode from your other device');
    }
}
