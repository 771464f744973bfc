import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import IconButton from '../../../components/icon_button.js';
import Text from '../../../components/text.js';
import { useDismiss } from '../../../components/use_dismiss.js';
import { useKeys } from '../../../components/use_keys.js';
import { useStyles } from '../../../theme/use_styles.js';
import { useTheme } from '../../../theme/use_theme.js';
import { COLUMN } from '../column.js';

// Takes the toolbar's place, so the text beneath doesn't move.
export default function FindBar({ find: { query, count, current, setQuery, step, close } }) {
    const { colors, dark } = useTheme();
    const styles = useStyles(makeStyles);
    const input = useRef(null);
    useDismiss(close);
    useKeys({ findInNote: () => input.current.focus() });
    return (
        <View role="toolbar" aria-label="Find" style={styles.bar}>
            <View style={styles.field}>
                <TextInput
                    ref={input}
                    autoFocus
                    aria-label="Find in note"
                    placeholder="Find in note"
                    placeholderTextColor={colors.quiet}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="search"
                    blurOnSubmit={false}
                    value={query}
                    onChangeText={setQuery}
                    onSubmitEditing={({ nativeEvent }) => step(nativeEvent.shiftKey ? -1 : 1)}
                    style={styles.input}
                />
                <Text kind="detail" role="status" aria-live="polite" maxFontSizeMultiplier={1.3}>
                    {query && (count > 0 ? `${current + 1} of ${count}` : 'None')}
                </Text>
            </View>
            <IconButton icon="chevron-up" label="Previous match" disabled={!count} onPress={() => step(-1)} />
            <IconButton icon="chevron-down" label="Next match" disabled={!count} onPress={() => step(1)} />
            <IconButton icon="close" label="Close find" onPress={close} />
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        bar: {
            ...COLUMN,
            minHeight: 56,
            paddingStart: 16,
            paddingEnd: 6,
            flexDirection: 'row',
            alignItems: 'center',
        },
        field: {
            flex: 1,
            marginEnd: 4,
            paddingHorizontal: 12,
            borderRadius: 8,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 4,
            backgroundColor: theme.colors.card,
        },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            padding: 0,
            color: theme.colors.text,
            fontFamily: theme.fonts.regular,
            fontSize: 16,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
    });
