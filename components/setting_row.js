import { StyleSheet, View } from 'react-native';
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
    const content = (
        <>
            {icon && <Icon name={icon} tone={danger ? 'danger' : iconTone} />}
            <View style={styles.words}>
                <Text tone={danger ? 'danger' : 'text'}>{label}</Text>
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
            label={label}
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
    words: { flex: 1, paddingVertical: 8 },
    value: { maxWidth: '55%', textAlign: 'right' },
});
