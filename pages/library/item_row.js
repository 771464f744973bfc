import { StyleSheet, View } from 'react-native';
import { titleOf, TYPE_ICONS } from '../../components/describe_entry.js';
import { formatDate } from '../../components/format_date.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import { describeContents } from './item_wording.js';

export default function ItemRow({ entry, startOfDay }) {
    const contents = describeContents(entry);
    const isFolder = entry.type === 'folder';
    return (
        <View style={styles.row}>
            <Icon name={TYPE_ICONS[entry.type]} tone={isFolder ? 'accent' : 'quiet'} />
            <View style={styles.words}>
                <Text kind="title" tone={isFolder ? 'text' : 'accent'} numberOfLines={1} style={styles.line}>
                    {titleOf(entry)}
                </Text>
                <View style={styles.detail}>
                    <Text kind="detail" style={styles.date}>
                        {formatDate(entry.editedAt, new Date(startOfDay)) + (contents && ' · ')}
                    </Text>
                    <Text kind="detail" numberOfLines={1} style={styles.contents}>
                        {contents}
                    </Text>
                </View>
            </View>
            {entry.isProtected && (
                <Icon name={entry.isLocked ? 'lock' : 'lock-open-variant-outline'} size={20} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 64,
        paddingStart: 16,
        paddingEnd: 48,
        paddingVertical: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    detail: { flexDirection: 'row' },
    contents: { flexShrink: 1 },
    date: { flexShrink: 0 },
    words: { flex: 1, gap: 1 },
    // Right-to-left titles line up with the rest of the column.
    line: { textAlign: 'left' },
});
