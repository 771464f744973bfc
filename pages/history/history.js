import { useVaultValue } from '../../components/app_context.js';
import EmptyState from '../../components/empty_state.js';
import Page from '../../components/page.js';
import LockedItem from '../lock/locked_item.js';
import Versions from './versions.js';

export default function History({ id }) {
    const note = useVaultValue((vault) => vault.entry(id));
    if (note?.type === 'note' && !note.isLocked) return <Versions note={note} />;
    return (
        <Page title="History" scroll={false}>
            {note?.isLocked ? (
                <LockedItem id={id} />
            ) : (
                <EmptyState icon="history" message="This note isn't here" />
            )}
        </Page>
    );
}
