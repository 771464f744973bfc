import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../components/format_date.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';
import { cut } from '../../vault/records/text.js';

const REASONS = {
    edit: { icon: 'pencil-outline', words: 'Before an edit' },
    sync: { icon: 'sync', words: 'Before a sync' },
    deletion: { icon: 'eraser', words: 'Before a large deletion' },
};

export default function VersionRow({ version: { savedAt, reason, body }, onPress }) {
    const styles = useStyles(makeStyles);
    const { icon, words } = REASONS[reason];
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <Icon name={icon} />
            <View style={styles.words}>
                <Text kind="title" tone="accent">
                    {formatDateTime(savedAt)}
                </Text>
                <Text kind="detail" numberOfLines={1}>
                    {`${words} · ${cut(body, 120).replace(/\s+/g, ' ')}`}
                </Text>
            </View>
            <Icon name="chevron-right" />
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        row: {
            minHeight: 64,
            paddingHorizontal: 16,
            paddingVertical: 10,
            borderRadius: 16,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            backgroundColor: theme.colors.card,
        },
        words: { flex: 1, gap: 2 },
    });
