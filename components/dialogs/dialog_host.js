import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { inBrowser } from '../browser.js';
import { describeError } from '../describe_error.js';
import { DialogsContext } from '../use_dialogs.js';
import ConfirmDialog from './confirm_dialog.js';
import DialogLayer from './dialog_layer.js';
import Layer from './layer.js';
import Menu from './menu.js';
import PromptDialog from './prompt_dialog.js';
import Toast from './toast.js';

function createDialogs(setShown, setToast) {
    let lastKey = 0;

    const show = (Component, props) =>
        new Promise((resolve) => {
            let result;
            const dialog = {
                key: ++lastKey,
                Component,
                props,
                opener: inBrowser ? document.activeElement : null,
                close(value) {
                    result = value;
                    setShown((shown) => shown.filter((each) => each !== dialog));
                },
                settle: () => resolve(result),
            };
            if (!inBrowser) Keyboard.dismiss();
            setShown((shown) => [...shown.filter((each) => each.Component !== Menu), dialog]);
        });

    const toast = (message, { undo } = {}) => setToast({ key: ++lastKey, message, undo });

    async function attempt(work) {
        try {
            return await work();
        } catch (error) {
            toast(describeError(error));
            return undefined;
        }
    }

    return {
        show,
        toast,
        attempt,
        confirm: async (props) => (await show(ConfirmDialog, props)) === true,
        prompt: (props) => show(PromptDialog, props),
        async menu(props) {
            const item = await show(Menu, props);
            if (item) await attempt(item.onPress);
        },
    };
}

// Dialogs are drawn in the app's own tree, not in native modals, so the cover hides them and a lock ends them.
export default function DialogHost({ children }) {
    const [shown, setShown] = useState([]);
    const [toast, setToast] = useState(null);
    const [dialogs] = useState(() => createDialogs(setShown, setToast));
    return (
        <DialogsContext value={dialogs}>
            <View style={styles.fill}>
                <Layer inFront={shown.length === 0} style={styles.fill}>
                    {children}
                </Layer>
                {shown.map((dialog) => (
                    <DialogLayer key={dialog.key} dialog={dialog} inFront={dialog === shown.at(-1)} />
                ))}
                {toast && (
                    <Toast
                        key={toast.key}
                        message={toast.message}
                        undo={toast.undo}
                        onClose={() => setToast(null)}
                    />
                )}
            </View>
        </DialogsContext>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
