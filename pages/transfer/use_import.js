import { useParts, useVault } from '../../components/app_context.js';
import { describeError } from '../../components/describe_error.js';
import { saveOmittedFiles } from '../../transfer/import/omitted_files.js';
import { previewImport } from '../../transfer/import/preview.js';
import { runImport } from '../../transfer/import/run_import.js';
import { undoImport } from '../../transfer/import/undo_import.js';
import { isCancellation } from '../../transfer/scheduler.js';
import { usePickFolder } from '../library/use_pick_folder.js';
import { usePasscode } from '../lock/use_passcode.js';
import { describeCancellation, describeSavedFiles, describeUndo } from './messages.js';

// The actions of the import flow. A picked file that is a backup is passed to `restoreBackup`.
export function useImport(store, restoreBackup) {
    const parts = useParts();
    const vault = useVault();
    const passcode = usePasscode();
    const pickFolder = usePickFolder();
    const filterExisting = (ids) => ids.filter((id) => id && vault.entry(id));

    async function showPreview(openPicker) {
        const files = await store.selectFiles(openPicker);
        if (!files) return;
        const plan = await store.runTask({ title: 'Reading', unit: 'note' }, (options) =>
            previewImport(parts, files, options),
        );
        if (plan?.counts) {
            store.set({ step: 'preview', plan, folderId: null });
            return;
        }
        if (plan?.backupFile) await restoreBackup(plan.backupFile);
        const { error, notice } = store.getState();
        store.reset({ error, notice });
    }

    async function selectDestination() {
        const folderId = await pickFolder({ title: 'Import into' });
        if (folderId !== undefined) store.set({ folderId, error: null });
    }

    async function deleteImported(describeResult) {
        const { report } = store.getState();
        const importedIds = filterExisting([...report.editedAtById.keys()]);
        const rootIds = importedIds.filter((id) => !report.editedAtById.has(vault.entry(id).parentId));
        if (!(await passcode.unlock(rootIds))) return;
        const task = { title: 'Undoing the import', isCancellable: false };
        const result = await store.runTask(task, () => undoImport(vault, report));
        if (result) store.reset({ notice: describeResult(result) });
    }

    async function startImport() {
        const { plan, folderId } = store.getState();
        if (folderId && vault.entry(folderId)?.deleted !== false) {
            store.set({ folderId: null, error: 'That folder has been deleted. Choose where to import.' });
            return;
        }
        if (plan.counts.locked > 0 && !(await passcode.ensureSet())) return;
        if (folderId && !(await passcode.unlock([folderId]))) return;
        const report = await store.runTask({ title: 'Importing', unit: 'note' }, (options) =>
            runImport(parts, vault, plan, { folderId, ...options }),
        );
        if (!report) return;
        store.set({ step: 'report', plan: null, report });
        if (isCancellation(report.stopReason)) await deleteImported(describeCancellation);
        else if (report.stopReason) store.set({ error: describeError(report.stopReason) });
    }

    async function exportOmittedFiles() {
        const { report } = store.getState();
        if (!(await passcode.unlock(filterExisting(report.details.map(({ id }) => id))))) return;
        const file = { name: 'Not imported.zip', mimeType: 'application/zip' };
        const result = await store.saveFile(file, { title: 'Saving', unit: 'file' }, (write, options) =>
            saveOmittedFiles(report, write, options),
        );
        if (result) store.set({ notice: describeSavedFiles(result) });
    }

    return {
        previewFiles: () => showPreview(parts.files.pickFiles),
        previewDirectory: () => showPreview(parts.files.pickDirectory),
        selectDestination,
        startImport,
        revertImport: () => deleteImported(describeUndo),
        exportOmittedFiles,
    };
}
