import { useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { inBrowser, listen } from '../../components/browser.js';

// Some layouts, such as the French one, type a digit only with Shift, so its position counts too.
const digitOf = ({ key, code }) => (/^\d$/.exec(key) ?? /(?<=^Digit)\d$/.exec(code))?.[0];

// A hardware keyboard for the pad. A browser hears keys wherever the focus is; a phone only in a text field.
export default function PadKeyboard({ entry, padRef }) {
    const onKeyDown = useEffectEvent((event) => {
        const { key, target } = event;
        if (event.ctrlKey || event.metaKey || event.altKey || target.matches('input, textarea')) return;
        const onPad = target === document.body || padRef.current.contains(target);
        if (digitOf(event)) entry.type(digitOf(event));
        else if (key === 'Backspace') entry.erase();
        else if (key === 'Enter' && onPad) entry.enter();
        else return;
        event.preventDefault();
        event.stopPropagation();
        padRef.current.focus({ preventScroll: true });
    });

    useLayoutEffect(
        () => (inBrowser ? listen(window, 'keydown', (event) => onKeyDown(event)) : undefined),
        [],
    );

    if (inBrowser) return null;
    return (
        <TextInput
            aria-hidden
            autoFocus
            secureTextEntry
            autoComplete="off"
            showSoftInputOnFocus={false}
            submitBehavior="submit"
            value={entry.code}
            onChangeText={entry.replace}
            onSubmitEditing={entry.enter}
            style={styles.unseen}
        />
    );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
