import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, useVault, useVaultValue } from '../../components/app_context.js';
import ErrorText from '../../components/error_text.js';
import { useStyles } from '../../theme/use_styles.js';
import GrowingInput from '../editor/growing_input.js';
import { lineEdit } from './line_edit.js';

export default function ListTitle({ id, secret }) {
    const styles = useStyles(makeStyles);
    const vault = useVault();
    const input = useRef(null);
    const title = useVaultValue(() => vault.entry(id)?.title ?? '');
    const [edit] = useState(() => lineEdit(vault, id, vault.rename));
    const { text, error } = useStore(edit);

    // A title that a lock cut off is saved as soon as the list opens again.
    useEffect(() => {
        edit.finish();
        return () => void edit.finish();
    }, [edit]);

    return (
        <View>
            <GrowingInput
                ref={input}
                label="Title"
                placeholder="Title"
                enterKeyHint="done"
                secret={secret}
                value={text ?? title}
                onChangeText={(typed) => edit.type(typed, title)}
                onReturn={() => input.current.blur()}
                onBlur={edit.finish}
                style={styles.title}
            />
            <ErrorText>{error}</ErrorText>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        title: {
            ...theme.text.heading,
            color: theme.colors.accent,
            maxHeight: 2 * theme.text.heading.lineHeight,
        },
    });
