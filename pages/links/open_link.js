function openItem({ id }, { vault, go, dialogs }) {
    const entry = vault.entry(id);
    if (!entry) dialogs.toast('This item is no longer in your library');
    else if (entry.deleted) dialogs.toast('This item is in Recently deleted');
    else if (entry.type === 'item') go.item(entry.parentId, { at: { itemId: id } });
    else go.item(id);
}

async function promptForTodo({ text }, { vault, dialogs }) {
    const id = await dialogs.prompt({
        title: 'New to-do',
        label: 'Add an item',
        initial: text,
        submit: (submittedText) => vault.quickAdd({ kind: 'todo', text: submittedText }),
    });
    if (!id) return;
    const isNote = vault.entry(id)?.type === 'note';
    dialogs.toast(isNote ? 'Too long for a to-do, so saved as a note' : 'To-do added');
}

// Any app can send a link, so no handler saves the link's text until the user acts on it.
const HANDLERS = {
    favorites: (link, { go }) => go.tab('Favorites'),
    todo: async (link, { vault, go }) => go.item(await vault.defaultList()),
    item: openItem,
    'new-note': ({ title, body }, { go }) => go.newNote(null, { prefill: { title, body } }),
    'new-todo': promptForTodo,
    'empty-share': (link, { dialogs }) =>
        dialogs.toast('No text was shared. Files come in through Import and export'),
};

export const openLink = (link, app) => HANDLERS[link.action](link, app);
