import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVaultValue } from '../app_context.js';
import Breadcrumbs from '../breadcrumbs.js';
import { inBrowser } from '../browser.js';
import Dialog from '../dialog.js';
import { useSubmit } from '../dialogs/use_submit.js';
import ErrorText from '../error_text.js';
import IconButton from '../icon_button.js';
import Text from '../text.js';
import FolderChoices from './folder_choices.js';
import { useNewFolder } from './use_new_folder.js';

// The user walks to a folder and confirms it. `mayEnter(id)` is asked on the way into each.
export default function FolderPicker({
    title = 'Choose a folder',
    confirmLabel = 'Choose',
    startIn = null,
    mayEnter,
    submit,
    onClose,
}) {
    const [folderId, setFolderId] = useState(startIn);
    const ids = useVaultValue((vault) => vault.subfolders(folderId));
    const confirmButtonRef = useRef(null);
    const newFolder = useNewFolder();
    const { run, busy, error, clearError } = useSubmit(submit, onClose);

    async function enterFolder(id) {
        if (id === undefined || !(await mayEnter(id))) return;
        clearError();
        setFolderId(id);
        if (inBrowser) confirmButtonRef.current.focus();
    }

    return (
        <Dialog
            title={title}
            scroll={false}
            onClose={onClose}
            actions={[
                { label: 'Cancel', onPress: () => onClose() },
                {
                    ref: confirmButtonRef,
                    label: confirmLabel,
                    busy,
                    dataSet: { firstFocus: true },
                    onPress: () => run(folderId),
                },
            ]}
        >
            <View style={styles.path}>
                <Breadcrumbs folderId={folderId} onOpen={enterFolder} style={styles.crumbs} />
                <IconButton
                    icon="folder-plus-outline"
                    label="New folder"
                    onPress={async () => enterFolder(await newFolder(folderId))}
                />
            </View>
            {ids.length > 0 ? (
                <FolderChoices key={folderId} ids={ids} onPress={enterFolder} />
            ) : (
                <View style={styles.none}>
                    <Text tone="quiet">No folders in here</Text>
                </View>
            )}
            <ErrorText>{error}</ErrorText>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    path: { marginVertical: -8, marginEnd: -10, flexDirection: 'row', alignItems: 'center', gap: 8 },
    crumbs: { flex: 1 },
    none: { height: 264, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
