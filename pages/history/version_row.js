import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../components/count_of.js';
import { formatDateTime } from '../../components/format_date.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';
import { cut } from '../../vault/records/text.js';
import { countWords } from '../editor/word_count.js';

const REASONS = {
    edit: { icon: 'pencil-outline', label: 'Before an edit' },
    sync: { icon: 'sync', label: 'Before a sync' },
    deletion: { icon: 'eraser', label: 'Before a large deletion' },
};

export default function VersionRow({ version: { savedAt, reason, body }, onPress }) {
    const styles = useStyles(makeStyles);
    const { icon, label } = REASONS[reason];
    const wordCount = useMemo(() => countWords(body), [body]);
    return (
        <Touchable onPress={onPress} style={styles.row}>
            <Icon name={icon} />
            <View style={styles.text}>
                <Text kind="title" tone="accent">
                    {formatDateTime(savedAt)}
                </Text>
                <Text kind="detail">{`${label} · ${countOf(wordCount, 'word')}`}</Text>
                <Text kind="small" numberOfLines={1}>
                    {cut(body, 120).replace(/\s+/g, ' ')}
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
        text: { flex: 1, gap: 2 },
    });
