import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../../components/describe_error.js';
import { PASSCODE_DIGITS } from '../../vault/locks/passcode.js';

const { min, max } = PASSCODE_DIGITS;

// The digits being typed. `submit(code)` refuses a code by throwing, and the reason becomes `error`.
export function useCodeEntry(submit, disabled) {
    const [code, setCode] = useState('');
    const [error, setError] = useState(null);
    const [busy, setBusy] = useState(false);
    const ready = !busy && !disabled;

    function change(edit) {
        if (!ready) return;
        setError(null);
        setCode((typed) => edit(typed).replace(/\D/g, '').slice(0, max));
    }

    function refuse(message) {
        setError(message);
        AccessibilityInfo.announceForAccessibility(message);
    }

    async function enter() {
        if (!ready) return;
        if (code.length < min) {
            refuse(`A passcode has ${min} to ${max} digits`);
            return;
        }
        setBusy(true);
        try {
            await submit(code);
        } catch (failure) {
            refuse(describeError(failure));
        }
        setCode('');
        setBusy(false);
    }

    return {
        code,
        error,
        busy,
        enter,
        type: (digit) => change((typed) => typed + digit),
        erase: () => change((typed) => typed.slice(0, -1)),
        replace: (text) => change(() => text),
    };
}
