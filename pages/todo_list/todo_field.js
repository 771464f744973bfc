import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore, useVault } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import ErrorText from '../../components/error_text.js';
import { useKeys } from '../../components/use_keys.js';
import { useStyles } from '../../theme/use_styles.js';
import GrowingInput from '../editor/growing_input.js';
import { lineEdit } from './line_edit.js';
import { splitLines } from './new_items.js';
import { makeRowStyles } from './row_styles.js';

// Edits a to-do in place. Losing the focus ends it, and so does Return, which hands the focus to `nextFocus`.
export default function TodoField({ item, secret, nextFocus, onInsertLines, onFocusChange, onFinish }) {
    const row = useStyles(makeRowStyles);
    const vault = useVault();
    const input = useRef(null);
    const [edit] = useState(() => lineEdit(vault, item.id, vault.editItem));
    const { text, error } = useStore(edit);
    useEffect(() => () => void edit.finish(), [edit]);

    const leave = () => (inBrowser ? nextFocus.current.focus() : input.current.blur());
    useKeys({ escape: (event) => event?.target === input.current && leave() });

    // Pasted lines after the first become items of their own. If that fails, they stay in the field.
    function handleChangeText(value) {
        const [firstLine, ...otherLines] = splitLines(value);
        if (otherLines.length === 0) {
            edit.type(value, item.text);
        } else {
            edit.type(firstLine, item.text);
            onInsertLines(otherLines).catch(() => edit.type(value, item.text));
        }
    }

    async function handleBlur() {
        onFocusChange(false);
        onFinish(await edit.finish());
    }

    return (
        <View style={row.middle}>
            <GrowingInput
                ref={input}
                autoFocus
                label="To-do text"
                aria-invalid={Boolean(error)}
                enterKeyHint="done"
                scrollEnabled={false}
                secret={secret}
                value={text ?? item.text}
                onChangeText={handleChangeText}
                onReturn={leave}
                onFocus={() => onFocusChange(true)}
                onBlur={handleBlur}
                style={row.text}
            />
            <ErrorText>{error}</ErrorText>
        </View>
    );
}
