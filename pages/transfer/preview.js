import { useVaultValue } from '../../components/app_context.js';
import Card from '../../components/card.js';
import SettingRow from '../../components/setting_row.js';
import ButtonRow from './button_row.js';
import CountList from './count_list.js';
import UnimportedFiles from './unimported_files.js';

const EXTRA_ROWS = [
    { key: 'trashed', icon: 'delete-outline', label: 'Go to Recently deleted' },
    { key: 'locked', icon: 'lock-outline', label: 'Stay locked, under your passcode' },
    { key: 'omittedFiles', icon: 'paperclip', label: "Attachments that won't fit" },
    { key: 'errors', icon: 'alert-circle-outline', label: 'Unreadable' },
];

export default function Preview({ plan, folderId, onSelectDestination, onCancel, onContinue }) {
    const folder = useVaultValue((vault) => folderId && vault.entry(folderId));
    return (
        <>
            <Card title={`From ${plan.formats.join(', ') || 'your files'}`}>
                <CountList counts={{ ...plan.counts, errors: plan.errors.length }} extraRows={EXTRA_ROWS} />
            </Card>
            <Card>
                <SettingRow
                    icon={folder?.isProtected ? 'folder-lock' : 'folder'}
                    label="Import into"
                    detail={folder?.title ?? 'Library'}
                    onPress={onSelectDestination}
                />
            </Card>
            <ButtonRow
                buttons={[
                    { label: 'Cancel', kind: 'secondary', onPress: onCancel },
                    { label: 'Continue', onPress: onContinue },
                ]}
            />
            <UnimportedFiles errors={plan.errors} skippedPaths={plan.skippedPaths} />
        </>
    );
}
