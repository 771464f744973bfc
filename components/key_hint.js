import { StyleSheet } from 'react-native';
import { inBrowser } from './browser.js';
import { keyCaps } from './key_table.js';
import Text from './text.js';
import { useLayout } from './use_layout.js';

// A reminder of a key from the key table, shown only where a keyboard is likely.
// `overControl` lays it over the end of the control before it, so that it is no part of that control's name.
export default function KeyHint({ name, overControl }) {
    const { panes } = useLayout();
    if (!inBrowser || panes === 1) return null;
    return (
        <Text kind="detail" aria-hidden style={overControl && styles.over}>
            {keyCaps(name).join(' ')}
        </Text>
    );
}

const styles = StyleSheet.create({
    over: { position: 'absolute', right: 12, bottom: 14, pointerEvents: 'none' },
});
