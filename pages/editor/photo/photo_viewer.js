import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useVault } from '../../../components/app_context.js';
import EmptyState from '../../../components/empty_state.js';
import Header from '../../../components/header.js';
import IconButton from '../../../components/icon_button.js';
import { useDialogs } from '../../../components/use_dialogs.js';
import { useDismiss } from '../../../components/use_dismiss.js';
import { useHistoryDismiss } from '../../../components/use_history_dismiss.js';
import { useStyles } from '../../../theme/use_styles.js';
import { PHOTO_PLACEHOLDERS } from './placeholders.js';
import { usePhoto } from './use_photo.js';
import ZoomablePhoto from './zoomable_photo.js';

const DELETE = {
    title: 'Delete this photo?',
    message: "The note's text stays. The photo can't be brought back.",
    confirmLabel: 'Delete',
    danger: true,
};

export default function PhotoViewer({ id, onClose }) {
    const styles = useStyles(makeStyles);
    const vault = useVault();
    const dialogs = useDialogs();
    const photo = usePhoto(id);
    const { status } = photo;
    useDismiss(onClose);
    useHistoryDismiss(onClose);

    // The photo was deleted, or its note has locked.
    useEffect(() => {
        if (status === 'none') onClose();
    }, [status, onClose]);

    async function deletePhoto() {
        if (await dialogs.confirm(DELETE)) await dialogs.attempt(() => vault.removePhoto(id));
    }

    return (
        <SafeAreaView role="dialog" aria-modal aria-label="Photo" style={styles.viewer}>
            <Header onBack={onClose}>
                <IconButton icon="trash-can-outline" label="Delete photo" tone="text" onPress={deletePhoto} />
            </Header>
            {status === 'ready' && <ZoomablePhoto photo={photo} />}
            {status in PHOTO_PLACEHOLDERS && <EmptyState {...PHOTO_PLACEHOLDERS[status]} />}
        </SafeAreaView>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        viewer: { flex: 1, backgroundColor: theme.colors.page },
    });
