import { useState } from 'react';
import { useSession, useStore } from '../../components/app_context.js';
import Card from '../../components/card.js';
import Page from '../../components/page.js';
import SettingRow from '../../components/setting_row.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import Intro from './intro.js';
import SavePhrase from './save_phrase.js';

export default function TurnOnSync() {
    const { linking, sync } = useSession();
    const dialogs = useDialogs();
    const go = useGo();
    const canFollowCloud = useStore(sync, (state) => state.canFollowCloud);
    const [isFirstDevice, setFirstDevice] = useState(false);

    function followCloud() {
        go.folder(null);
        dialogs.attempt(linking.followCloud);
    }

    if (isFirstDevice) {
        return (
            <Page title="Turn on sync" onBack={() => setFirstDevice(false)}>
                <SavePhrase onSaved={linking.turnOn} />
            </Page>
        );
    }
    return (
        <Page title="Turn on sync">
            <Intro icon="cellphone-link" title="Do you already have Foldaway on another device?">
                Notes are encrypted before they leave a device, with a key that only your devices hold. There
                is no account to make.
            </Intro>
            <Card>
                <SettingRow
                    icon="link-variant"
                    label="Yes, join my other device"
                    detail="Use its code or your recovery phrase"
                    onPress={() => go.page('Join')}
                />
                <SettingRow
                    icon="cloud-upload-outline"
                    label="No, this is my first"
                    detail="Get a recovery phrase and start syncing"
                    onPress={() => setFirstDevice(true)}
                />
                {canFollowCloud && (
                    <SettingRow
                        icon="cloud-key-outline"
                        label="Use my cloud account"
                        detail="Link with the devices that are signed in to it"
                        onPress={followCloud}
                    />
                )}
            </Card>
        </Page>
    );
}
