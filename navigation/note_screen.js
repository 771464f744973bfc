import { useState } from 'react';
import { useVault } from '../components/app_context.js';
import Editor from '../pages/editor/editor.js';

// A reload, Back or an unlock can return to a note that was new when it opened, and has been saved since.
export default function NoteScreen({ id, at, ...newNote }) {
    const vault = useVault();
    const [wasStored] = useState(() => vault.entry(id) !== null);
    return <Editor id={id} at={at} {...(!wasStored && newNote)} />;
}
