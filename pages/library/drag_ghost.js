import { StyleSheet, View } from 'react-native';
import { useStore, useVaultValue } from '../../components/app_context.js';
import { countOf } from '../../components/count_of.js';
import { titleOf, TYPE_ICONS } from '../../components/describe_entry.js';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import { drag } from '../../components/use_drop_target.js';
import { useStyles } from '../../theme/use_styles.js';

export default function DragGhost() {
    const styles = useStyles(makeStyles);
    const { ids, x, y } = useStore(drag);
    const first = useVaultValue((vault) => ids && vault.entry(ids[0]));
    if (!first) return null;
    return (
        <View aria-hidden style={[styles.ghost, { left: x + 14, top: y + 12 }]}>
            <Icon name={TYPE_ICONS[first.type]} size={18} tone="onAccent" />
            <Text kind="small" bold tone="onAccent" numberOfLines={1}>
                {ids.length > 1 ? countOf(ids.length, 'item') : titleOf(first)}
            </Text>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        ghost: {
            position: 'absolute',
            maxWidth: 240,
            paddingHorizontal: 12,
            paddingVertical: 8,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 8,
            backgroundColor: theme.colors.accent,
            pointerEvents: 'none',
        },
    });
