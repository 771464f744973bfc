import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/use_styles.js';
import Icon from './icon.js';
import Text from './text.js';

export default function EmptyState({ icon, message, detail, children }) {
    const styles = useStyles(makeStyles);
    return (
        <View style={styles.empty}>
            <View style={styles.badge}>
                <Icon name={icon} size={48} tone="accent" />
            </View>
            <Text kind="body" style={styles.words}>
                {message}
            </Text>
            {Boolean(detail) && (
                <Text kind="small" tone="quiet" style={styles.words}>
                    {detail}
                </Text>
            )}
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        empty: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 4 },
        badge: {
            width: 96,
            height: 96,
            marginBottom: 16,
            borderRadius: 28,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: theme.colors.card,
        },
        words: { maxWidth: 340, textAlign: 'center' },
        actions: { marginTop: 16, gap: 8 },
    });
