import { StyleSheet, View } from 'react-native';
import { useStyles } from '../theme/use_styles.js';
import Text from './text.js';

export default function Card({ title, style, children }) {
    const styles = useStyles(makeStyles);
    return (
        <View style={[styles.card, style]}>
            {Boolean(title) && (
                <Text kind="title" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        card: {
            paddingHorizontal: 16,
            paddingVertical: 8,
            borderRadius: 12,
            backgroundColor: theme.colors.card,
        },
        title: { paddingTop: 8, paddingBottom: 4 },
    });
