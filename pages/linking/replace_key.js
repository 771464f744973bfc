import { useParts } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Card from '../../components/card.js';
import Notice from '../../components/notice.js';
import Page from '../../components/page.js';
import SettingRow from '../../components/setting_row.js';
import Intro from './intro.js';
import { useLinking } from './use_linking.js';

export default function ReplaceKey() {
    const { cloud } = useParts();
    const linking = useLinking();
    return (
        <Page title="Replace the key">
            <Intro icon="key-change" title="Cut off a lost device">
                Do this if a device is lost, or if someone else has seen your recovery phrase.
            </Intro>
            <Card>
                <SettingRow
                    icon="content-copy"
                    label="Your notes move to a new key"
                    detail="The copy is checked before the old one is erased from the server."
                />
                <SettingRow
                    icon="link-variant"
                    label="Your other devices link again"
                    detail="They use your new recovery phrase, and keep any changes they haven't sent."
                />
                <SettingRow
                    icon="cellphone-off"
                    label="The lost device gets nothing new"
                    detail="It still holds the notes that it had, behind its own lock."
                />
            </Card>
            {cloud && (
                <Notice message="First remove the lost device from your cloud account, or it will be given the new key too." />
            )}
            <Button kind="danger" label="Replace the key" onPress={linking.replaceKey} />
        </Page>
    );
}
