import { StyleSheet, View } from 'react-native';
import { titleOf, TYPE_ICONS } from '../../components/describe_entry.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';

export default function ItemRow({ entry, detail, detailId }) {
    const isFolder = entry.type === 'folder';
    return (
        <View style={styles.row}>
            <Icon name={TYPE_ICONS[entry.type]} tone={isFolder ? 'accent' : 'quiet'} />
            <View style={styles.words}>
                <Text kind="title" tone={isFolder ? 'text' : 'accent'} numberOfLines={1} style={styles.line}>
                    {titleOf(entry)}
                </Text>
                <Text kind="detail" id={detailId} numberOfLines={1} style={styles.line}>
                    {detail}
                </Text>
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
    words: { flex: 1, gap: 1 },
    // Right-to-left titles line up with the rest of the column.
    line: { textAlign: 'left' },
});
