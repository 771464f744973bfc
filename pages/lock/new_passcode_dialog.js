import { useState } from 'react';
import { PASSCODE_DIGITS } from '../../vault/locks/passcode.js';
import { Refusal } from '../../vault/refusal.js';
import PadDialog from './pad_dialog.js';
import { useCloseOnLock } from './use_close_on_lock.js';

// Takes a code twice, hands it to `save`, and closes with true.
export default function NewPasscodeDialog({ title, save, onClose }) {
    const [first, setFirst] = useState(null);
    useCloseOnLock(onClose);

    async function submit(code) {
        if (!first) {
            setFirst(code);
        } else if (code === first) {
            await save(code);
            onClose(true);
        } else {
            setFirst(null);
            throw new Refusal('mismatch', "Codes don't match");
        }
    }

    return (
        <PadDialog
            isNew
            title={first ? 'Confirm the passcode' : title}
            prompt={
                first ? 'Enter it again' : `Choose ${PASSCODE_DIGITS.min} to ${PASSCODE_DIGITS.max} digits`
            }
            note="A forgotten passcode cannot be recovered."
            submit={submit}
            onClose={onClose}
        />
    );
}
