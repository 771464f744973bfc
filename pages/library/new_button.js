import { StyleSheet } from 'react-native';
import ActionMenu from '../../components/action_menu.js';
import { useLayout } from '../../components/use_layout.js';
import { useStyles } from '../../theme/use_styles.js';
import { useQuickAdd } from '../quick_add/use_quick_add.js';
import { creationMenu, useCreate } from './use_create.js';

export default function NewButton({ folderId }) {
    const styles = useStyles(makeStyles);
    const { panes } = useLayout();
    const create = useCreate();
    const { canDictate, dictateNote } = useQuickAdd();
    const dictation = canDictate && {
        label: 'Dictate a note',
        icon: 'microphone-outline',
        onPress: () => dictateNote(folderId),
    };
    return (
        <ActionMenu
            filled
            icon="plus"
            label="New"
            size={32}
            tone="onAccent"
            items={[...creationMenu(create, folderId), dictation]}
            style={[styles.button, panes > 1 && styles.raised]}
        />
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        button: {
            position: 'absolute',
            right: 16,
            bottom: 18,
            width: 64,
            height: 64,
            borderRadius: 32,
            backgroundColor: theme.colors.accent,
        },
        raised: { bottom: 24 },
    });
