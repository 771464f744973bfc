import { StyleSheet } from 'react-native';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useDropTarget } from '../../components/use_drop_target.js';
import { useStyles } from '../../theme/use_styles.js';

// With a `folderId` (null for the root), items can be dropped on it.
export default function SidebarRow({ icon, label, active, folderId, kind, tone, style, children, ...rest }) {
    const styles = useStyles(makeStyles);
    const drop = useDropTarget(folderId);
    return (
        <Touchable
            label={label}
            aria-selected={active}
            dataSet={{ ...drop.dataSet, row: folderId }}
            style={[styles.row, style, active && styles.active, drop.over && styles.dropOver]}
            hoverStyle={!active && !drop.over && styles.hovered}
            {...rest}
        >
            <Icon name={icon} size={20} tone={active ? 'accent' : tone} />
            <Text kind={kind} tone={tone} bold={active} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {children}
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        row: {
            minHeight: 44,
            paddingLeft: 12,
            paddingRight: 12,
            borderRadius: 12,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 10,
        },
        hovered: { backgroundColor: theme.colors.card },
        active: { backgroundColor: theme.colors.selected },
        dropOver: {
            backgroundColor: theme.colors.accentSoft,
            boxShadow: `inset 0 0 0 2px ${theme.colors.accent}`,
        },
        label: { flex: 1, textAlign: 'left' },
    });
