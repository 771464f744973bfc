import { StyleSheet, View } from 'react-native';
import { useStore, useVaultValue } from '../../components/app_context.js';
import Notice from '../../components/notice.js';
import { useGo } from '../../components/use_go.js';
import { PADDED_COLUMN } from './column.js';

// The conflict copy to settle from this note: itself, while its own note is still there, or else its first copy.
function copyToSettle(vault, id) {
    const original = vault.entry(vault.entry(id)?.conflictOf);
    return original && !original.deleted ? id : vault.conflictCopies(id)[0];
}

// These sit above the text and don't scroll, so that they are seen from anywhere in a long note.
export default function NoteNotices({ writing, id }) {
    const go = useGo();
    const error = useStore(writing, (state) => state.error);
    const isOverLimit = useStore(writing, (state) => state.isOverLimit);
    const isOffered = useStore(writing, (state) => state.isOffered);
    const copyId = useVaultValue((vault) => copyToSettle(vault, id));
    if (!error && !isOffered && !copyId) return null;
    return (
        <View style={styles.notices}>
            {Boolean(error) && (
                <Notice
                    danger
                    message={error}
                    actions={isOverLimit ? [] : [{ label: 'Try again', onPress: writing.flush }]}
                />
            )}
            {isOffered && (
                <Notice
                    icon="tray-arrow-down"
                    message="This text came from another app. Save or edit it to keep it."
                    actions={[{ label: 'Save', onPress: writing.ensureStored }]}
                />
            )}
            {Boolean(copyId) && !error && (
                <Notice
                    icon="call-split"
                    message={
                        copyId === id
                            ? 'The note was edited in two places at once. This copy keeps one of the texts.'
                            : 'This note was edited in two places at once. A copy keeps the other text.'
                    }
                    actions={[{ label: 'Compare', onPress: () => go.page('Compare', { id: copyId }) }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ notices: { ...PADDED_COLUMN, paddingBottom: 8, gap: 8 } });
