import { Refusal } from '../../vault/refusal.js';

export function proofOf({ proof, wrong }) {
    if (!proof) throw new Refusal('wrong_passcode', wrong ? 'Wrong passcode' : 'Try again');
    return proof;
}

// A right code can still leave a lock closed, when two devices each set a passcode of their own.
export const needsOtherPasscode = () => new Refusal('other_passcode', 'This needs your other passcode');
