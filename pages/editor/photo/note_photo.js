import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../../components/icon.js';
import Text from '../../../components/text.js';
import Touchable from '../../../components/touchable.js';
import { useDialogs } from '../../../components/use_dialogs.js';
import { useLayout } from '../../../components/use_layout.js';
import { useStyles } from '../../../theme/use_styles.js';
import PhotoViewer from './photo_viewer.js';
import { PHOTO_PLACEHOLDERS } from './placeholders.js';
import { usePhoto } from './use_photo.js';

// The frame has one height whatever it holds, so the text below never jumps.
export default function NotePhoto({ id, isPreparing }) {
    const styles = useStyles(makeStyles);
    const dialogs = useDialogs();
    const { panes } = useLayout();
    const photo = usePhoto(id);
    const status = isPreparing ? 'preparing' : photo.status;
    const placeholder = PHOTO_PLACEHOLDERS[status];
    if (status === 'none') return null;
    return (
        <Touchable
            filled
            label={placeholder?.message ?? 'View photo'}
            onPress={() => dialogs.show(PhotoViewer, { id })}
            style={[styles.frame, panes > 1 && styles.tall]}
        >
            {status === 'ready' && <Image source={{ uri: photo.uri }} style={styles.picture} />}
            {placeholder && (
                <View style={styles.placeholder}>
                    <Icon name={placeholder.icon} size={32} />
                    <Text kind="small" tone="quiet">
                        {placeholder.message}
                    </Text>
                </View>
            )}
        </Touchable>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        frame: { height: 200, borderRadius: 12, overflow: 'hidden', backgroundColor: theme.colors.card },
        tall: { height: 260 },
        picture: { flex: 1 },
        placeholder: { flex: 1, padding: 16, alignItems: 'center', justifyContent: 'center', gap: 8 },
    });
