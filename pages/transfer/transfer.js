import { useParts, useSession, useStore, useVault } from '../../components/app_context.js';
import Notice from '../../components/notice.js';
import Page from '../../components/page.js';
import { useGo } from '../../components/use_go.js';
import Preview from './preview.js';
import Report from './report.js';
import TaskProgress from './task_progress.js';
import TransferMenu from './transfer_menu.js';
import { getTransferStore } from './transfer_store.js';
import { useBackup } from './use_backup.js';
import { useExport } from './use_export.js';
import { useImport } from './use_import.js';

const TITLES = { menu: 'Import and export', preview: 'Import', report: 'Import report' };

export default function Transfer() {
    const go = useGo();
    const store = getTransferStore(useVault(), useParts(), useSession());
    const { step, task, plan, folderId, report, notice, error } = useStore(store);
    const backupActions = useBackup(store);
    const importActions = useImport(store, backupActions.restoreBackup);
    const exportLibrary = useExport(store);
    const view = task ? 'task' : step;
    const closePreview = () => store.reset();

    function closeReport() {
        store.reset();
        go.folder(folderId);
    }

    return (
        // The key resets the scroll position, so that each view's message is visible.
        <Page key={view} title={TITLES[step]} onBack={view === 'preview' ? closePreview : undefined}>
            {Boolean(error) && <Notice danger message={error} onDismiss={() => store.set({ error: null })} />}
            {Boolean(notice) && (
                <Notice
                    icon="check-circle-outline"
                    message={notice}
                    onDismiss={() => store.set({ notice: null })}
                />
            )}
            {view === 'task' && <TaskProgress task={task} onCancel={store.cancelTask} />}
            {view === 'menu' && (
                <TransferMenu
                    onImportFiles={importActions.previewFiles}
                    onImportDirectory={importActions.previewDirectory}
                    onExport={exportLibrary}
                    onSaveBackup={backupActions.createBackup}
                />
            )}
            {view === 'preview' && (
                <Preview
                    plan={plan}
                    folderId={folderId}
                    onSelectDestination={importActions.selectDestination}
                    onCancel={closePreview}
                    onContinue={importActions.startImport}
                />
            )}
            {view === 'report' && (
                <Report
                    report={report}
                    onSaveFiles={importActions.exportOmittedFiles}
                    onUndo={importActions.revertImport}
                    onDone={closeReport}
                />
            )}
        </Page>
    );
}
