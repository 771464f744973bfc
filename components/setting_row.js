import { StyleSheet, View } from 'react-native';
import { inBrowser } from './browser.js';
import Icon from './icon.js';
import Text from './text.js';
import Touchable from './touchable.js';

// A row of a Card. With `onPress` it is a button; its children, such as a Switch, sit at the far end.
export default function SettingRow({
    label,
    detail,
    value,
    icon,
    iconTone = 'accent',
    danger,
    onPress,
    disabled,
    children,
}) {
    // On the web a control's name must hold all of its text, so there the label alone is the button.
    const labelIsButton = inBrowser && Boolean(onPress && (detail || value));
    const content = (
        <>
            {icon && <Icon name={icon} tone={danger ? 'danger' : iconTone} />}
            <View style={styles.words}>
                <Text
                    tone={danger ? 'danger' : 'text'}
                    {...(labelIsButton && { role: 'button', 'aria-disabled': disabled, style: styles.ring })}
                >
                    {label}
                </Text>
                {Boolean(detail) && <Text kind="detail">{detail}</Text>}
            </View>
            {Boolean(value) && (
                <Text kind="detail" style={styles.value}>
                    {value}
                </Text>
            )}
            {children}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            {...(labelIsButton ? { role: null, tabIndex: -1 } : { label })}
            accessibilityHint={detail ?? value}
            disabled={disabled}
            onPress={onPress}
            style={styles.row}
        >
            {content}
            {!danger && <Icon name="chevron-right" size={22} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 44,
        marginHorizontal: -8,
        paddingHorizontal: 8,
        borderRadius: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    ring: { outlineOffset: 4 },
    words: { flex: 1, paddingVertical: 8 },
    value: { maxWidth: '55%', textAlign: 'right' },
});
