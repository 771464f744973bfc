import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { focusablesIn, inBrowser, listen, stepFocus } from '../browser.js';
import FadeInView from './fade_in_view.js';
import Layer from './layer.js';

// Takes the focus, keeps Tab inside, and hands the focus back before the dialog's caller goes on.
export default function DialogLayer({ dialog, inFront }) {
    const ref = useRef(null);

    useEffect(() => {
        const layer = ref.current;
        if (inBrowser && !layer.contains(document.activeElement)) {
            (layer.querySelector('[data-first-focus="true"]') ?? focusablesIn(layer)[0])?.focus();
        }
        return () => {
            if (inBrowser && document.activeElement === document.body)
                dialog.opener?.focus({ preventScroll: true });
            dialog.settle();
        };
    }, [dialog]);

    useEffect(() => {
        if (!inBrowser || !inFront) return undefined;
        return listen(window, 'keydown', (event) => {
            if (event.key !== 'Tab') return;
            event.preventDefault();
            stepFocus(ref.current, event.shiftKey ? -1 : 1);
        });
    }, [inFront]);

    return (
        <Layer ref={ref} inFront={inFront} style={StyleSheet.absoluteFill}>
            <FadeInView style={StyleSheet.absoluteFill}>
                <dialog.Component {...dialog.props} onClose={dialog.close} />
            </FadeInView>
        </Layer>
    );
}
