import { useRef } from 'react';
import IconButton from './icon_button.js';
import { useDialogs } from './use_dialogs.js';

// A button that opens a menu. An item is {label, icon, onPress, danger, disabled, checked, divided, heading,
// shortcut}, where `shortcut` is a name in the key table. Falsy items are left out.
export default function ActionMenu({ items, icon = 'dots-vertical', label = 'More', ...rest }) {
    const dialogs = useDialogs();
    const ref = useRef(null);
    const open = () => dialogs.menu({ label, items, anchor: ref.current.getBoundingClientRect() });
    return <IconButton ref={ref} icon={icon} label={label} aria-haspopup="menu" onPress={open} {...rest} />;
}
