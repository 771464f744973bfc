import { inBrowser } from './browser.js';
import { keyCaps } from './key_table.js';
import Text from './text.js';
import { useLayout } from './use_layout.js';

// A reminder of a key from the key table, shown only where a keyboard is likely.
export default function KeyHint({ name }) {
    const { panes } = useLayout();
    if (!inBrowser || panes === 1) return null;
    return (
        <Text kind="detail" aria-hidden>
            {keyCaps(name).join(' ')}
        </Text>
    );
}
