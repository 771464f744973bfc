import { useEffect } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useVault } from '../../../components/app_context.js';
import EmptyState from '../../../components/empty_state.js';
import Header from '../../../components/header.js';
import IconButton from '../../../components/icon_button.js';
import { useDialogs } from '../../../components/use_dialogs.js';
import { useDismiss } from '../../../components/use_dismiss.js';
import { useStyles } from '../../../theme/use_styles.js';
import { usePhoto } from './use_photo.js';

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
    const { status, uri, width, height } = usePhoto(id);
    useDismiss(onClose);

    // The photo was deleted, or its note has locked.
    useEffect(() => {
        if (status === 'none') onClose();
    }, [status, onClose]);

    async function remove() {
        if (await dialogs.confirm(DELETE)) await dialogs.attempt(() => vault.removePhoto(id));
    }

    return (
        <SafeAreaView role="dialog" aria-modal aria-label="Photo" style={styles.viewer}>
            <Header onBack={onClose}>
                <IconButton icon="trash-can-outline" label="Delete photo" tone="text" onPress={remove} />
            </Header>
            <ScrollView maximumZoomScale={4} contentContainerStyle={styles.stage}>
                {status === 'ready' && (
                    <Image
                        accessible
                        aria-label="The note's photo"
                        source={{ uri }}
                        resizeMode="contain"
                        style={[styles.picture, { maxWidth: width, maxHeight: height }]}
                    />
                )}
                {(status === 'downloading' || status === 'failed') && (
                    <EmptyState
                        icon="image-outline"
                        message="The photo appears once it has synced to this device"
                    />
                )}
            </ScrollView>
        </SafeAreaView>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        viewer: { flex: 1, backgroundColor: theme.colors.page },
        stage: { flex: 1, paddingBottom: 56, alignItems: 'center', justifyContent: 'center' },
        picture: { width: '100%', height: '100%' },
    });
