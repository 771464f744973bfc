import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/use_styles.js';
import Button from './button.js';
import Icon from './icon.js';
import IconButton from './icon_button.js';
import Text from './text.js';

// A lasting message. `actions` is [{label, onPress}]; they drop below the words when the line is too short.
export default function Notice({ message, icon, danger, actions = [], onDismiss, style }) {
    const styles = useStyles(makeStyles);
    return (
        <View role={danger ? 'alert' : 'status'} aria-live="polite" style={[styles.notice, style]}>
            <Icon
                name={icon ?? (danger ? 'alert-circle-outline' : 'information-outline')}
                tone={danger ? 'danger' : 'quiet'}
                style={styles.icon}
            />
            <View style={styles.content}>
                <Text kind="small" style={styles.message}>
                    {message}
                </Text>
                <View style={styles.actions}>
                    {actions.map((action) => (
                        <Button key={action.label} kind="plain" style={styles.action} {...action} />
                    ))}
                </View>
            </View>
            {onDismiss && <IconButton icon="close" label="Dismiss" size={20} onPress={onDismiss} />}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        notice: {
            padding: 6,
            paddingStart: 16,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'flex-start',
            backgroundColor: theme.colors.card,
        },
        icon: { marginTop: 10, marginEnd: 4 },
        content: {
            flex: 1,
            minHeight: 44,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            alignContent: 'center',
        },
        message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingHorizontal: 8, paddingVertical: 2 },
        actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
        action: { minWidth: 44, paddingHorizontal: 8 },
    });
