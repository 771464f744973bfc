import Card from '../../components/card.js';
import SettingRow from '../../components/setting_row.js';

export default function TransferMenu({ onImportFiles, onImportDirectory, onExport, onSaveBackup }) {
    return (
        <>
            <Card title="Bring notes in">
                <SettingRow
                    icon="file-import-outline"
                    label="Import files"
                    detail="Evernote, Google Keep, Simplenote, Standard Notes, Joplin, Markdown or text"
                    onPress={onImportFiles}
                />
                <SettingRow
                    icon="folder-download-outline"
                    label="Import a folder"
                    detail="Markdown or text files, or an unzipped export"
                    onPress={onImportDirectory}
                />
            </Card>
            <Card title="Take notes out">
                <SettingRow
                    icon="language-markdown-outline"
                    label="Export as Markdown"
                    detail="A zip that any app can read. Not encrypted."
                    onPress={onExport}
                />
            </Card>
            <Card title="Backup">
                <SettingRow
                    icon="shield-lock-outline"
                    label="Save encrypted backup"
                    detail="Everything, locks included, in one file under a passphrase"
                    onPress={onSaveBackup}
                />
                <SettingRow
                    icon="backup-restore"
                    label="Restore a backup"
                    detail="Keeps whatever is newer here"
                    onPress={onImportFiles}
                />
            </Card>
        </>
    );
}
