import { useStore } from '../../components/app_context.js';
import { countOf } from '../../components/count_of.js';
import { formatDateTime } from '../../components/format_date.js';
import Text from '../../components/text.js';

const SAVE_WORDS = { saved: 'Saved', unsaved: 'Saving…', failed: 'Not saved' };

export default function StatusLine({ writing }) {
    const editedAt = useStore(writing, (state) => state.editedAt);
    const words = useStore(writing, (state) => state.words);
    const save = useStore(writing, (state) => state.save);
    const edited = editedAt ? `Edited ${formatDateTime(editedAt)}` : 'New note';
    return (
        <Text kind="detail" tone={save === 'failed' ? 'danger' : 'quiet'}>
            {[edited, countOf(words, 'word'), SAVE_WORDS[save]].filter(Boolean).join(' · ')}
        </Text>
    );
}
