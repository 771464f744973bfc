import { useVaultValue } from '../../components/app_context.js';
import UnavailableItem from '../editor/unavailable_item.js';
import OpenList from './open_list.js';

function statusOf(entry) {
    if (entry?.isLocked) return 'locked';
    return entry?.type === 'list' && !entry.deleted ? 'ready' : 'gone';
}

export default function TodoList({ id, at }) {
    const status = useVaultValue((vault) => statusOf(vault.entry(id)));
    return status === 'ready' ? (
        <OpenList id={id} at={at} />
    ) : (
        <UnavailableItem id={id} type="list" status={status} />
    );
}
