import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

// show(Component, props) resolves with what the component hands to its `onClose`, or undefined if dismissed.
// confirm({title, message, confirmLabel, cancelLabel, danger}) resolves with a boolean.
// prompt({title, message, label, initial, confirmLabel, submit, ...field}) resolves with the text, or with what
//     `submit(text)` returns; an error that `submit` throws is shown under the field. Undefined if cancelled.
// menu({label, items, anchor}) runs the chosen item. See ActionMenu for items.
// toast(message, {undo}), and attempt(work), which shows as a toast whatever `work` throws.
export const useDialogs = () => useContext(DialogsContext);
