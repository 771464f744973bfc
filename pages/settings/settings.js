import Page from '../../components/page.js';
import SyncCard from '../linking/sync_card.js';
import AppearanceCard from './appearance_card.js';
import DataCard from './data_card.js';
import SecurityCard from './security_card.js';

export default function Settings() {
    return (
        <Page title="Settings" back={false}>
            <SecurityCard />
            <AppearanceCard />
            <SyncCard />
            <DataCard />
        </Page>
    );
}
