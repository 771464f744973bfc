import { StyleSheet, View } from 'react-native';
import { countOf } from '../../components/count_of.js';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';

const MOST_LISTED = 20;

// Names the records that something is wrong with: [{id, title, message}].
export default function Troubles({ heading, troubles }) {
    const styles = useStyles(makeStyles);
    if (troubles.length === 0) return null;
    const unlisted = troubles.length - MOST_LISTED;
    return (
        <View style={styles.troubles}>
            <Text kind="small" tone="danger" bold>
                {heading}
            </Text>
            {troubles.slice(0, MOST_LISTED).map(({ id, title, message }) => (
                <View key={id}>
                    <Text kind="small" numberOfLines={2}>
                        {title || 'An item with no readable title'}
                    </Text>
                    <Text kind="detail">{message}</Text>
                </View>
            ))}
            {unlisted > 0 && <Text kind="detail">and {countOf(unlisted, 'other')}</Text>}
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        troubles: {
            padding: 12,
            marginBottom: 8,
            borderRadius: 8,
            gap: 8,
            backgroundColor: theme.colors.page,
        },
    });
