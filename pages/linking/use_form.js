import { useState } from 'react';
import { describeError } from '../../components/describe_error.js';

// Runs a form's action. A refusal is kept with its code, so that it can be shown at the field it is about.
export function useForm(action) {
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState(null);

    async function submit() {
        setBusy(true);
        setError(null);
        try {
            await action();
        } catch (failure) {
            setError({ code: failure.code, message: describeError(failure) });
        }
        setBusy(false);
    }

    const edit = (setValue) => (value) => {
        setValue(value);
        setError(null);
    };

    return { submit, busy, error, edit };
}
