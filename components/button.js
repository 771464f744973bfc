import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../theme/use_theme.js';
import Icon from './icon.js';
import Text from './text.js';
import Touchable from './touchable.js';

const KINDS = {
    primary: { fill: 'accent', tone: 'onAccent' },
    secondary: { fill: 'selected', tone: 'text' },
    danger: { fill: 'danger', tone: 'onAccent' },
    plain: { tone: 'accent' },
};

export default function Button({ label, kind = 'primary', icon, busy, onPress, style, ...rest }) {
    const { colors } = useTheme();
    const { fill, tone } = KINDS[kind];
    return (
        <Touchable
            filled={Boolean(fill)}
            aria-busy={busy}
            // A busy button is not disabled, which would drop the keyboard's focus.
            onPress={busy ? undefined : onPress}
            style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
            {...rest}
        >
            {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
            {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
            <Text bold tone={tone} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 44,
        minWidth: 64,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: 8,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
