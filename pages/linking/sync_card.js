import { useParts, useSession, useStore } from '../../components/app_context.js';
import Card from '../../components/card.js';
import SettingRow from '../../components/setting_row.js';
import { useGo } from '../../components/use_go.js';
import SyncStatus from './sync_status.js';
import { useLinking } from './use_linking.js';

export default function SyncCard() {
    const { server } = useParts();
    const { mode, address, hasOffer, isPhraseNew } = useStore(useSession().sync);
    const linking = useLinking();
    const go = useGo();
    const hasSpace = mode === 'on' || mode === 'closed';
    const pageRow = (label, page) => <SettingRow label={label} onPress={() => go.page(page)} />;

    return (
        <Card title="Sync">
            <SyncStatus />
            {hasOffer && <SettingRow label="Join your other devices" onPress={linking.joinOffer} />}
            {!hasSpace && !hasOffer && <SettingRow label="Turn on sync" onPress={linking.turnOn} />}
            {mode === 'on' && isPhraseNew && pageRow('Save the new phrase', 'NewPhrase')}
            {mode === 'on' && pageRow('Link a device', 'LinkDevice')}
            {pageRow('Join with a recovery phrase', 'Join')}
            {hasSpace && pageRow('Replace the key', 'ReplaceKey')}
            <SettingRow
                label="Server address"
                value={address?.replace(/^https:\/\//, '') ?? 'None'}
                onPress={server.isFixed ? undefined : linking.editAddress}
            />
        </Card>
    );
}
