import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '../../components/icon.js';
import IconButton from '../../components/icon_button.js';
import { useStyles } from '../../theme/use_styles.js';
import { useTheme } from '../../theme/use_theme.js';

const LONGEST_QUERY = 500;

// Completion, correction and spelling are off, since each would let the browser or keyboard keep the query.
export default function SearchField({ ref, label, value, onChangeText, style, ...rest }) {
    const theme = useTheme();
    const styles = useStyles(makeStyles);
    const [focused, setFocused] = useState(false);

    function clear() {
        onChangeText('');
        ref.current.focus();
    }

    return (
        <View style={[styles.field, style]}>
            <Icon name="magnify" tone={focused ? 'accent' : 'quiet'} />
            <TextInput
                ref={ref}
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                maxLength={LONGEST_QUERY}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                enterKeyHint="search"
                placeholderTextColor={theme.colors.quiet}
                cursorColor={theme.colors.accent}
                keyboardAppearance={theme.dark ? 'dark' : 'light'}
                style={styles.input}
                {...rest}
            />
            {value !== '' && <IconButton icon="close" label="Clear" size={20} onPress={clear} />}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        field: {
            paddingStart: 12,
            paddingEnd: 2,
            borderRadius: 8,
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: theme.colors.card,
        },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: 48,
            paddingHorizontal: 12,
            color: theme.colors.text,
            fontFamily: theme.fonts.regular,
            fontSize: 16,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
    });
