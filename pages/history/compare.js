import { useVaultValue } from '../../components/app_context.js';
import EmptyState from '../../components/empty_state.js';
import Page from '../../components/page.js';
import LockedItem from '../lock/locked_item.js';
import Conflict from './conflict.js';

function contentFor(copy, note) {
    if (!copy || !note || copy.deleted || note.deleted) {
        const detail = 'The conflict has been settled, or one of its two notes was deleted.';
        return <EmptyState icon="check-all" message="Nothing left to compare" detail={detail} />;
    }
    const locked = [copy, note].find(({ isLocked }) => isLocked);
    return locked ? <LockedItem id={locked.id} /> : <Conflict copy={copy} note={note} />;
}

// `id` is the conflict copy's.
export default function Compare({ id }) {
    const [copy, note] = useVaultValue((vault) => [
        vault.entry(id),
        vault.entry(vault.entry(id)?.conflictOf),
    ]);
    return (
        <Page title="Compare" scroll={false}>
            {contentFor(copy, note)}
        </Page>
    );
}
