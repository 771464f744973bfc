import { useVaultValue } from '../app_context.js';
import Dialog from '../dialog.js';
import FolderChoices from './folder_choices.js';

export default function PathDialog({ folderId, onClose }) {
    const ids = useVaultValue((vault) => vault.path(folderId).map(({ id }) => id));
    return (
        <Dialog
            title="Folders above"
            scroll={false}
            onClose={onClose}
            actions={[{ label: 'Cancel', kind: 'plain', onPress: () => onClose() }]}
        >
            <FolderChoices
                ids={ids}
                onPress={onClose}
                initialScrollAtEnd
                style={{ height: Math.min(ids.length, 7.5) * 48 }}
            />
        </Dialog>
    );
}
