import { useRef } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { inBrowser } from '../../components/browser.js';
import { useStyles } from '../../theme/use_styles.js';
import { useTheme } from '../../theme/use_theme.js';

// A bare field that wraps and grows with its text. With `onReturn`, Return calls that and adds no line.
// `onExitUp` and `onExitDown` are called when an arrow key would move the caret past the text's start or end.
// A `secret` field keeps its words from spell checkers and from the keyboard's dictionary.
export default function GrowingInput({
    label,
    onFocus,
    onReturn,
    onExitUp,
    onExitDown,
    secret,
    style,
    ...rest
}) {
    const { colors, dark } = useTheme();
    const styles = useStyles(makeStyles);
    const hasFocused = useRef(!rest.autoFocus);

    function handleKeyPress(event) {
        const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
        const { selectionStart, selectionEnd, value } = event.target;
        const handler = {
            Enter: onReturn,
            ArrowUp: !shiftKey && selectionEnd === 0 && onExitUp,
            ArrowDown: !shiftKey && selectionStart === value.length && onExitDown,
        }[key];
        // Safari marks the Return that ends a composition only by this code.
        if (!handler || isComposing || keyCode === 229) return;
        event.preventDefault();
        handler();
    }

    // A browser starts a field that focuses itself at the beginning of its text; phones start at the end.
    function handleFocus({ target }) {
        if (inBrowser && !hasFocused.current)
            target.setSelectionRange(target.value.length, target.value.length);
        hasFocused.current = true;
        onFocus?.();
    }

    const keyProps = inBrowser
        ? { onKeyPress: handleKeyPress }
        : onReturn && { submitBehavior: 'submit', onSubmitEditing: () => onReturn() };
    return (
        <TextInput
            multiline
            aria-label={label}
            // Browsers otherwise write the field's text to disk, to restore it with the tab.
            autoComplete="off"
            autoCorrect={!secret}
            placeholderTextColor={colors.quiet}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            // iOS derives the caret and a translucent highlight from this; Android paints it as given.
            selectionColor={Platform.OS === 'ios' ? colors.accent : `${colors.accent}55`}
            // Otherwise on iOS a scroll that starts on the text ends as a press and opens the keyboard.
            rejectResponderTermination={false}
            keyboardAppearance={dark ? 'dark' : 'light'}
            onFocus={handleFocus}
            style={[styles.input, style]}
            {...keyProps}
            {...rest}
        />
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        input: {
            padding: 0,
            paddingTop: 0,
            textAlignVertical: 'top',
            outlineStyle: 'solid',
            outlineWidth: 0,
            ...(inBrowser && { fieldSizing: 'content', caretColor: theme.colors.accent }),
        },
    });
