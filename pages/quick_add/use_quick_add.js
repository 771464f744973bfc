import { useEffect, useState } from 'react';
import { useParts, useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import DictationDialog from './dictation_dialog.js';

// `canDictate` is false wherever speech can't be recognized on the device itself.
export function useQuickAdd() {
    const { dictation } = useParts();
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const [canDictate, setCanDictate] = useState(false);

    useEffect(() => {
        dictation.isAvailable().then(setCanDictate, () => setCanDictate(false));
    }, [dictation]);

    // Resolves with what `save(text)` gives, or undefined if cancelled.
    const dictate = (title, save) => dialogs.show(DictationDialog, { title, save });

    async function dictateNote(folderId) {
        const id = await dictate('Dictate a note', (body) => vault.createNote(folderId, { body }));
        if (id) go.item(id);
    }

    return { canDictate, dictate, dictateNote };
}
