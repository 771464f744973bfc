import { StyleSheet } from 'react-native';
import { useStore } from '../../components/app_context.js';
import IconButton from '../../components/icon_button.js';
import { useGo } from '../../components/use_go.js';
import { useLayout } from '../../components/use_layout.js';
import ItemToolbar from './item_toolbar.js';
import UndoButtons from './undo_buttons.js';
import { useTextActions } from './use_text_actions.js';

export default function NoteToolbar({ writing, id, onAttach, onFind }) {
    const go = useGo();
    const { panes } = useLayout();
    const isStored = useStore(writing, (state) => state.editedAt !== null);
    const menu = [
        { label: 'Find in note', icon: 'magnify', shortcut: 'findInNote', onPress: onFind },
        { label: 'History', icon: 'history', disabled: !isStored, onPress: () => go.page('History', { id }) },
        ...useTextActions(writing.getState),
    ];
    return (
        <ItemToolbar id={id} prepare={writing.ensureStored} menu={menu}>
            {panes > 1 && <UndoButtons writing={writing} style={styles.undo} />}
            <IconButton icon="image-outline" label="Attach photo" onPress={onAttach} />
        </ItemToolbar>
    );
}

const styles = StyleSheet.create({ undo: { marginEnd: 12 } });
