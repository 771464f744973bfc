import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import { titleOf, TYPE_ICONS } from '../../components/describe_entry.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { usePlace } from '../../components/use_go.js';
import { useStyles } from '../../theme/use_styles.js';
import { describePath } from './describe_path.js';
import MarkedText from './marked_text.js';
import { useMatch } from './use_match.js';

export default memo(function ResultRow({ id, query, onOpen }) {
    const styles = useStyles(makeStyles);
    const entry = useVaultValue((vault) => vault.entry(id));
    const path = useVaultValue((vault) => entry && describePath(vault, id));
    const isOpen = usePlace(({ itemId }) => itemId === id);
    const match = useMatch(entry, query);
    if (!entry) return null;

    const title = titleOf(entry);
    const snippet = match?.snippet?.map(({ text }) => text).join('');
    return (
        <Touchable
            label={title}
            accessibilityHint={[entry.isLocked && 'Locked', snippet, path].filter(Boolean).join(', ')}
            aria-current={isOpen || undefined}
            dataSet={{ result: id }}
            onPress={() => onOpen(id, query)}
            style={[styles.row, isOpen && styles.open]}
        >
            <View style={styles.words}>
                <MarkedText
                    kind="title"
                    tone={entry.type === 'folder' ? 'text' : 'accent'}
                    numberOfLines={2}
                    pieces={match && entry.title ? match.title : [{ text: title }]}
                />
                {Boolean(snippet) && <MarkedText kind="small" numberOfLines={2} pieces={match.snippet} />}
                <Text kind="detail" numberOfLines={1}>
                    {path}
                </Text>
            </View>
            {entry.type !== 'note' && <Icon name={TYPE_ICONS[entry.type]} size={20} />}
            {entry.isProtected && (
                <Icon name={entry.isLocked ? 'lock' : 'lock-open-variant-outline'} size={20} />
            )}
        </Touchable>
    );
});

const makeStyles = (theme) =>
    StyleSheet.create({
        row: {
            minHeight: 64,
            marginHorizontal: 16,
            marginBottom: 12,
            paddingHorizontal: 16,
            paddingVertical: 12,
            borderRadius: 16,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            backgroundColor: theme.colors.card,
        },
        open: { backgroundColor: theme.colors.selected },
        words: { flex: 1, gap: 3 },
    });
