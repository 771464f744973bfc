import { useState } from 'react';
import { describeError } from '../describe_error.js';

// Runs a dialog's main action. A refusal keeps the dialog open, with the reason in `error`.
export function useSubmit(submit, onClose) {
    const [error, setError] = useState(null);
    const [busy, setBusy] = useState(false);
    async function run(value) {
        if (busy) return;
        setBusy(true);
        try {
            onClose((await submit?.(value)) ?? value);
        } catch (failure) {
            setError(describeError(failure));
            setBusy(false);
        }
    }
    return { run, busy, error, clearError: () => setError(null) };
}
