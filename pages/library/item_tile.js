import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { titleOf } from '../../components/describe_entry.js';
import { formatDate } from '../../components/format_date.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import { useTheme } from '../../theme/use_theme.js';
import { describeContents } from './item_wording.js';
import TileTodos from './tile_todos.js';

export default function ItemTile({ entry, startOfDay }) {
    const { fontScale } = useWindowDimensions();
    const isFolder = entry.type === 'folder';
    const hasCenterIcon = entry.isLocked || isFolder;
    const hasTodos = entry.type === 'list' && entry.count > entry.doneCount;
    const { text } = useTheme();
    const [isTitleWrapped, setIsTitleWrapped] = useState(false);

    function handleTitleLayout({ nativeEvent: { layout } }) {
        setIsTitleWrapped(layout.height > 1.5 * text.title.lineHeight * fontScale);
    }

    return (
        <View style={[styles.tile, { height: 48 + 124 * Math.max(1, fontScale) }]}>
            <Text
                kind="title"
                tone={isFolder ? 'text' : 'accent'}
                numberOfLines={2}
                onLayout={handleTitleLayout}
            >
                {titleOf(entry)}
            </Text>
            <View style={[styles.contents, hasCenterIcon && styles.centered]}>
                {hasCenterIcon && (
                    <Icon
                        name={entry.isLocked ? 'lock' : 'folder'}
                        size={28}
                        tone={entry.isLocked ? 'quiet' : 'accent'}
                    />
                )}
                {hasTodos ? (
                    <TileTodos listId={entry.id} />
                ) : (
                    <Text
                        kind="small"
                        tone={entry.preview ? 'text' : 'quiet'}
                        numberOfLines={isTitleWrapped ? 3 : 4}
                    >
                        {describeContents(entry)}
                    </Text>
                )}
            </View>
            <View style={styles.foot}>
                <Text kind="detail" numberOfLines={1} style={styles.date}>
                    {formatDate(entry.editedAt, new Date(startOfDay))}
                </Text>
                {entry.isProtected && !entry.isLocked && <Icon name="lock-open-variant-outline" size={18} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { padding: 16, paddingTop: 15 },
    contents: { flex: 1, marginTop: 7, overflow: 'hidden' },
    centered: { paddingBottom: 12, alignItems: 'center', justifyContent: 'center', gap: 2 },
    foot: { paddingEnd: 20, flexDirection: 'row', alignItems: 'center' },
    date: { flex: 1 },
});
