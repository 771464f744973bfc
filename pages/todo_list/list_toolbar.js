import { useVault, useVaultValue } from '../../components/app_context.js';
import { countOf } from '../../components/count_of.js';
import { useDialogs } from '../../components/use_dialogs.js';
import ItemToolbar from '../editor/item_toolbar.js';
import { useTextActions } from '../editor/use_text_actions.js';

const asLine = ({ text, done }) => `[${done ? 'x' : ' '}] ${text}`;

export default function ListToolbar({ id }) {
    const vault = useVault();
    const dialogs = useDialogs();
    const noneDone = useVaultValue(() => !vault.entry(id)?.doneCount);
    const doneIds = () => vault.items(id).flatMap((item) => (item.done ? [item.id] : []));

    async function untickAll() {
        const ids = doneIds();
        await vault.setDone(ids, false);
        dialogs.toast(`${countOf(ids.length, 'to-do')} unticked`, { undo: () => vault.setDone(ids, true) });
    }

    async function clearDone() {
        const ids = doneIds();
        dialogs.toast(`${countOf(ids.length, 'to-do')} cleared`, { undo: await vault.remove(ids) });
    }

    const menu = [
        {
            label: 'Untick all',
            icon: 'checkbox-multiple-blank-outline',
            disabled: noneDone,
            onPress: untickAll,
        },
        { label: 'Clear done', icon: 'playlist-remove', disabled: noneDone, onPress: clearDone },
        ...useTextActions(() => ({
            title: vault.entry(id).title,
            body: vault.items(id).map(asLine).join('\n'),
        })),
    ];
    return <ItemToolbar id={id} prepare={vault.flushDrafts} menu={menu} />;
}
