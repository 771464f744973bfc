import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import { TYPE_ICONS } from '../../components/describe_entry.js';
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

    return (
        <Touchable
            aria-current={isOpen || undefined}
            dataSet={{ row: id }}
            onPress={() => onOpen(id, query)}
            style={[styles.row, isOpen && styles.open]}
        >
            <View style={styles.content}>
                <MarkedText
                    kind="title"
                    tone={entry.type === 'folder' ? 'text' : 'accent'}
                    numberOfLines={2}
                    pieces={match?.title ?? [{ text: entry.title }]}
                />
                {match?.snippet && <MarkedText kind="small" numberOfLines={2} pieces={match.snippet} />}
                <Text kind="detail" numberOfLines={1}>
                    {path}
                </Text>
            </View>
            {entry.type !== 'note' && <Icon name={TYPE_ICONS[entry.type]} size={20} />}
            {entry.isProtected && (
                <Icon
                    name={entry.isLocked ? 'lock' : 'lock-open-variant-outline'}
                    label={entry.isLocked ? 'Locked' : 'Unlocked'}
                    size={20}
                />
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
        content: { flex: 1, gap: 3 },
    });
