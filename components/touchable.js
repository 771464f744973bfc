import { Pressable, StyleSheet } from 'react-native';
import { useStyles } from '../theme/use_styles.js';

// The base of every control. A `filled` one keeps its own background and fades instead.
export default function Touchable({
    role = 'button',
    label,
    filled,
    disabled,
    onPress,
    style,
    hoverStyle,
    ...rest
}) {
    const styles = useStyles(makeStyles);

    // Browsers press only real buttons with the space bar.
    const pressOnSpace = (event) => {
        if (event.key !== ' ' || role === 'button' || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!disabled) onPress?.(event);
    };

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            onKeyDown={pressOnSpace}
            style={({ hovered, pressed }) => [
                styles.focusRing,
                filled && styles.ringOutside,
                style,
                (hovered || pressed) && (hoverStyle ?? (filled ? styles.faded : styles.hovered)),
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...rest}
        />
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        focusRing: { outlineColor: theme.colors.accent, outlineOffset: -1, userSelect: 'none' },
        ringOutside: { outlineOffset: 3 },
        hovered: { backgroundColor: theme.colors.selected },
        faded: { opacity: 0.92 },
        pressed: { opacity: 0.72 },
        disabled: { opacity: 0.4 },
    });
