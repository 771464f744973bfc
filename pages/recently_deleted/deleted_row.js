import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import Button from '../../components/button.js';
import { titleOf, TYPE_ICONS, TYPE_NAMES } from '../../components/describe_entry.js';
import Icon from '../../components/icon.js';
import IconButton from '../../components/icon_button.js';
import Text from '../../components/text.js';
import { useEntryWithPreview } from '../../components/use_entry_with_preview.js';
import { useStyles } from '../../theme/use_styles.js';
import { describePath } from '../search/describe_path.js';
import { describeTimeLeft } from './time_left.js';
import { useDeletedActions } from './use_deleted_actions.js';

const ROOM_FOR_WORDS = 360;

export default function DeletedRow({ id }) {
    const styles = useStyles(makeStyles);
    const actions = useDeletedActions();
    const entry = useEntryWithPreview(id);
    const path = useVaultValue((vault) => describePath(vault, id));
    const inLockedFolder = useVaultValue((vault) => vault.entry(entry?.parentId)?.isLocked);
    const { width, fontScale } = useWindowDimensions();
    if (!entry) return null;

    // A locked folder doesn't list what it holds, and deleting something must not put its name on show.
    const title = inLockedFolder ? `Locked ${TYPE_NAMES[entry.type]}` : titleOf(entry);
    const narrow = width / fontScale < ROOM_FOR_WORDS;
    const restore = { label: 'Restore', onPress: () => actions.restore(entry) };
    return (
        <View role="group" aria-label={title} style={styles.row}>
            {entry.isLocked ? (
                <IconButton icon="lock" label="Unlock" onPress={() => actions.unlock(id)} />
            ) : (
                <Icon name={TYPE_ICONS[entry.type] ?? 'checkbox-blank-outline'} style={styles.icon} />
            )}
            <View style={styles.words}>
                <Text kind="title" numberOfLines={2}>
                    {title}
                </Text>
                {Boolean(entry.preview) && (
                    <Text kind="small" numberOfLines={1}>
                        {entry.preview}
                    </Text>
                )}
                <Text kind="detail" numberOfLines={1}>
                    {`${describeTimeLeft(entry.deletedAt)} · ${path}`}
                </Text>
            </View>
            {narrow ? (
                <IconButton icon="restore" tone="accent" {...restore} />
            ) : (
                <Button kind="plain" style={styles.restore} {...restore} />
            )}
            <IconButton
                icon="delete-forever-outline"
                label="Delete forever"
                onPress={() => actions.deleteForever([id])}
            />
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        row: {
            minHeight: 64,
            marginHorizontal: 16,
            marginBottom: 12,
            paddingHorizontal: 4,
            borderRadius: 16,
            flexDirection: 'row',
            alignItems: 'center',
            backgroundColor: theme.colors.card,
        },
        icon: { marginHorizontal: 10 },
        words: { flex: 1, paddingVertical: 11, paddingStart: 4, gap: 2 },
        restore: { paddingHorizontal: 8 },
    });
