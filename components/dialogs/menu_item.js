import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { inBrowser } from '../browser.js';
import Icon from '../icon.js';
import KeyHint from '../key_hint.js';
import Text from '../text.js';
import Touchable from '../touchable.js';

// Phones have no role for a choice within a menu.
const CHOICE_ROLE = inBrowser ? 'menuitemradio' : 'radio';

export default function MenuItem({
    label,
    icon,
    danger,
    checked,
    shortcut,
    divided,
    heading,
    disabled,
    onPress,
}) {
    return (
        <View>
            {divided && <Divider bold style={styles.divider} />}
            {heading && (
                <Text kind="detail" style={styles.heading}>
                    {heading}
                </Text>
            )}
            <Touchable
                role={checked === undefined ? 'menuitem' : CHOICE_ROLE}
                label={label}
                aria-checked={checked}
                disabled={disabled}
                onPress={onPress}
                style={styles.item}
            >
                {icon && <Icon name={icon} size={20} tone={danger ? 'danger' : 'quiet'} />}
                <Text tone={danger ? 'danger' : 'text'} style={styles.label}>
                    {label}
                </Text>
                {checked && <Icon name="check" size={20} tone="accent" />}
            </Touchable>
            {shortcut && <KeyHint name={shortcut} overControl />}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {
        minHeight: 44,
        paddingHorizontal: 10,
        borderRadius: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    label: { flex: 1, paddingVertical: 4 },
    heading: { paddingHorizontal: 10, paddingTop: 6, paddingBottom: 2 },
    divider: { marginVertical: 4 },
});
