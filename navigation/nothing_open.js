import { inBrowser } from '../components/browser.js';
import EmptyState from '../components/empty_state.js';
import { keyCaps } from '../components/key_table.js';

const press = (name) => keyCaps(name).join(' ');

export default function NothingOpen() {
    const hint = inBrowser
        ? `${press('newNote')} starts a note · ${press('shortcuts')} lists the keys`
        : 'Pick something from the list';
    return <EmptyState icon="text-box-outline" message="Nothing is open" detail={hint} />;
}
