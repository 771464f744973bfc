import { useVaultValue } from '../../components/app_context.js';
import Card from '../../components/card.js';
import { countOf } from '../../components/count_of.js';
import SettingRow from '../../components/setting_row.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { usePasscode } from '../lock/use_passcode.js';
import EraseDialog from './erase_dialog.js';

export default function DataCard() {
    const go = useGo();
    const dialogs = useDialogs();
    const passcode = usePasscode();
    const deleted = useVaultValue((vault) => vault.recentlyDeleted().length);

    async function erase() {
        const proof = await passcode.ask('Delete all data');
        if (proof) await dialogs.show(EraseDialog, { proof });
    }

    return (
        <Card title="Your data">
            <SettingRow label="Import and export" onPress={() => go.page('Transfer')} />
            <SettingRow
                label="Recently deleted"
                value={deleted > 0 ? countOf(deleted, 'item') : undefined}
                onPress={() => go.page('RecentlyDeleted')}
            />
            <SettingRow danger label="Delete all data" onPress={erase} />
        </Card>
    );
}
