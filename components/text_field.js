import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles } from '../theme/use_styles.js';
import { useTheme } from '../theme/use_theme.js';
import ErrorText from './error_text.js';
import Text from './text.js';

export default function TextField({ label, error, hint, style, onFocus, onBlur, ...rest }) {
    const theme = useTheme();
    const styles = useStyles(makeStyles);
    const [focused, setFocused] = useState(false);
    return (
        <View style={styles.field}>
            <Text kind="detail" aria-hidden>
                {label}
            </Text>
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                autoComplete="off"
                placeholderTextColor={theme.colors.quiet}
                cursorColor={theme.colors.accent}
                keyboardAppearance={theme.dark ? 'dark' : 'light'}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    rest.multiline && styles.tall,
                    focused && styles.focused,
                    Boolean(error) && styles.invalid,
                    style,
                ]}
                {...rest}
            />
            <ErrorText>{error}</ErrorText>
            {Boolean(hint) && !error && <Text kind="detail">{hint}</Text>}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        field: { gap: 6 },
        input: {
            minHeight: 48,
            paddingHorizontal: 12,
            paddingVertical: 10,
            borderRadius: 8,
            borderWidth: 2,
            borderColor: theme.colors.selected,
            backgroundColor: theme.colors.page,
            color: theme.colors.text,
            fontFamily: theme.fonts.regular,
            fontSize: 16,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
        tall: { minHeight: 120, textAlignVertical: 'top' },
        focused: { borderColor: theme.colors.accent },
        invalid: { borderColor: theme.colors.danger },
    });
