import { useStore } from '../../components/app_context.js';
import OpenNote from './open_note.js';
import UnavailableItem from './unavailable_item.js';
import { useWriting } from './use_writing.js';

export default function Editor({ id, folderId, isNew, prefill, at }) {
    const writing = useWriting({ id, folderId, isNew, prefill });
    const status = useStore(writing, (state) => state.status);
    const isUnwritten = useStore(writing, (state) => Boolean(isNew) && state.editedAt === null);

    if (status === 'ready') return <OpenNote writing={writing} folderId={folderId} at={at} />;
    return <UnavailableItem id={isUnwritten ? folderId : id} type="note" status={status} />;
}
