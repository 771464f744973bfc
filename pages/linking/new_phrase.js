import { useSession } from '../../components/app_context.js';
import Page from '../../components/page.js';
import SavePhrase from './save_phrase.js';

export default function NewPhrase() {
    const { linking } = useSession();
    return (
        <Page title="Your new key">
            <SavePhrase onSaved={linking.confirmPhraseSaved} />
        </Page>
    );
}
