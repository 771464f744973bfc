import { useSession, useVault } from '../components/app_context.js';
import { useDialogs } from '../components/use_dialogs.js';
import { useGo, usePlace } from '../components/use_go.js';
import { useKeys } from '../components/use_keys.js';
import { useLayout } from '../components/use_layout.js';
import { itemKeys } from '../pages/library/item_menu.js';
import { useCreate } from '../pages/library/use_create.js';
import { useListActions } from '../pages/library/use_list_actions.js';

// The keys that work everywhere, and those for the open note or list when no row has taken them.
export default function AppKeys() {
    const session = useSession();
    const vault = useVault();
    const go = useGo();
    const dialogs = useDialogs();
    const { panes } = useLayout();
    const { tab, folderId, open, itemId } = usePlace();
    const create = useCreate();
    const actions = useListActions();

    const here = () =>
        tab === 'Library' && folderId && vault.entry(folderId)?.deleted === false ? folderId : null;
    const focusIsInPage = () =>
        open.length > 0 && (panes === 1 || Boolean(document.activeElement.closest('[role="main"]')));

    // A new note has no record until its first save.
    const onceSaved = (act) => () => void vault.flushDrafts().then(act);
    const onItem = Object.fromEntries(
        Object.entries(itemKeys(actions, () => itemId)).map(([name, act]) => [name, onceSaved(act)]),
    );
    const itemInFront = ['Note', 'List'].includes(open.at(-1)?.name);

    useKeys(
        {
            newNote: () => create.newNote(here()),
            newList: () => create.newList(here()),
            newFolder: () => create.newFolder(here()),
            search: () => go.tab('Search'),
            lockNow: () =>
                session.passcode.isSet()
                    ? session.appLock.lockNow()
                    : dialogs.toast('Set a passcode in Settings to lock Foldaway'),
            outward: () => tab === 'Library' && !focusIsInPage() && go.up(),
            escape: () => panes === 1 && open.length > 0 && go.back(),
            // Within a page, Delete is too easily meant for a to-do or a photo.
            ...(itemInFront && {
                ...onItem,
                remove: (event) => !(event && focusIsInPage()) && onItem.remove(),
            }),
        },
        { fallback: true },
    );
    return null;
}
