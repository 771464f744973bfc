import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, useVaultValue } from '../../components/app_context.js';
import { useLayout } from '../../components/use_layout.js';
import DropHint from './photo/drop_hint.js';
import FindBar from './find/find_bar.js';
import { useFind } from './find/use_find.js';
import NoteNotices from './note_notices.js';
import NoteSheet from './note_sheet.js';
import NoteToolbar from './note_toolbar.js';
import NotePhoto from './photo/note_photo.js';
import { useAttachPhoto } from './photo/use_attach_photo.js';
import UndoButtons from './undo_buttons.js';

export default function OpenNote({ writing, folderId, at }) {
    const { panes } = useLayout();
    const view = useRef(null);
    const id = useStore(writing, (state) => state.id);
    const secret = useVaultValue((vault) => (vault.entry(id) ?? vault.entry(folderId))?.isProtected);
    const photo = useAttachPhoto(writing, view);
    const find = useFind(writing, at);
    return (
        <View ref={view} style={styles.fill}>
            {find.isOpen ? (
                <FindBar find={find} />
            ) : (
                <NoteToolbar writing={writing} id={id} onAttach={photo.pick} onFind={find.open} />
            )}
            <NoteNotices writing={writing} id={id} />
            <NoteSheet writing={writing} marks={find.marks} secret={secret}>
                <NotePhoto id={id} isPreparing={photo.isPreparing} />
            </NoteSheet>
            {panes === 1 && <UndoButtons writing={writing} style={styles.underThumb} />}
            {photo.isHovering && <DropHint />}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, underThumb: { paddingHorizontal: 6 } });
