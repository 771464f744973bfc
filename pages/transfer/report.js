import { useVault, useVaultValue } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Card from '../../components/card.js';
import { describeOmittedFile } from '../../transfer/import/convert_note.js';
import ButtonRow from './button_row.js';
import CountList from './count_list.js';
import DetailList from './detail_list.js';
import UnimportedFiles from './unimported_files.js';

const EXTRA_ROWS = [
    { key: 'trashed', icon: 'delete-outline', label: 'Went to Recently deleted' },
    { key: 'duplicates', icon: 'content-duplicate', label: 'Already here, or in Recently deleted' },
    { key: 'oversized', icon: 'alert-circle-outline', label: 'Too long to import' },
    { key: 'errors', icon: 'alert-circle-outline', label: 'Unreadable' },
    { key: 'remaining', icon: 'pause-circle-outline', label: 'Not reached: import again to add them' },
];

function getTitle({ stopReason, editedAtById }) {
    if (stopReason) return 'Import stopped';
    return editedAtById.size > 0 ? 'Imported' : 'Nothing new to import';
}

export default function Report({ report, onSaveFiles, onUndo, onDone }) {
    const vault = useVault();
    const { total, counts, details, errors, skippedPaths, editedAtById } = report;
    const remaining = total - counts.notes - counts.lists - counts.duplicates - counts.oversized;
    const hasOmittedFiles = details.some(({ omittedFiles }) => omittedFiles.some(({ file }) => file));
    // Re-renders when a destination locks again, so that the details of its notes are hidden.
    useVaultValue(() => vault.version());

    function describeDetail({ id, title, message, warnings, omittedFiles }) {
        const entry = id && vault.entry(id);
        const name = entry?.title || title || 'Untitled';
        if (entry?.isLocked) return { name, lines: ['Locked'] };
        return { name, lines: message ? [message] : [...warnings, ...omittedFiles.map(describeOmittedFile)] };
    }

    return (
        <>
            <Card title={getTitle(report)}>
                <CountList counts={{ ...counts, errors: errors.length, remaining }} extraRows={EXTRA_ROWS} />
            </Card>
            <ButtonRow
                buttons={[
                    editedAtById.size > 0 && { label: 'Undo', kind: 'secondary', onPress: onUndo },
                    { label: 'Done', onPress: onDone },
                ]}
            />
            <DetailList title="What did not fit" items={details} describeItem={describeDetail}>
                {hasOmittedFiles && (
                    <Button
                        kind="secondary"
                        icon="download"
                        label="Save these files as a zip"
                        onPress={onSaveFiles}
                    />
                )}
            </DetailList>
            <UnimportedFiles errors={errors} skippedPaths={skippedPaths} />
        </>
    );
}
