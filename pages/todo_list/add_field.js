import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, useVault } from '../../components/app_context.js';
import ErrorText from '../../components/error_text.js';
import IconButton from '../../components/icon_button.js';
import { useStyles } from '../../theme/use_styles.js';
import GrowingInput from '../editor/growing_input.js';
import { useQuickAdd } from '../quick_add/use_quick_add.js';

export default function AddField({ listId, adding, secret }) {
    const styles = useStyles(makeStyles);
    const vault = useVault();
    const input = useRef(null);
    const { canDictate, dictate } = useQuickAdd();
    const { text, error } = useStore(adding);
    const [startsEmpty] = useState(() => vault.items(listId).length === 0);

    function add() {
        adding.submit();
        input.current.focus();
    }

    // Speech goes through the field, so that what is too long for one to-do stays there to be shortened.
    function addSpoken(spoken) {
        adding.type(`${adding.getState().text} ${spoken}`.trim());
        return adding.submit();
    }

    return (
        <View style={styles.field}>
            <View style={styles.card}>
                <GrowingInput
                    ref={input}
                    autoFocus={startsEmpty || text !== ''}
                    label="Add an item"
                    placeholder="Add an item"
                    aria-invalid={Boolean(error)}
                    enterKeyHint="next"
                    secret={secret}
                    value={text}
                    onChangeText={adding.type}
                    onReturn={add}
                    style={styles.input}
                />
                {canDictate && (
                    <IconButton
                        icon="microphone-outline"
                        label="Dictate a to-do"
                        onPress={() => dictate('Dictate a to-do', addSpoken)}
                    />
                )}
                <IconButton icon="plus" label="Add" tone={text ? 'accent' : 'text'} onPress={add} />
            </View>
            <ErrorText>{error}</ErrorText>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        field: { gap: 6 },
        card: {
            paddingEnd: 6,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: theme.colors.card,
        },
        input: {
            ...theme.text.body,
            lineHeight: 22,
            flex: 1,
            minWidth: 0,
            maxHeight: 108,
            paddingLeft: 16,
            paddingTop: 21,
            paddingBottom: 21,
        },
    });
