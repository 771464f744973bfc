async function readContent(library, { id, type }) {
    if (type === 'folder')
        return {
            children: await Promise.all(
                library.children(id, 'title').map((childId) => dumpItem(library, childId)),
            ),
        };
    if (type === 'list') return { items: library.items(id).map(({ text, done }) => ({ text, done })) };
    const photo = await library.readPhoto(id);
    return {
        body: (await library.readNote(id)).body,
        photo: photo && Buffer.from(photo.bytes).toString('base64'),
    };
}

async function dumpItem(library, id) {
    const { type, title, createdAt, editedAt, favorite, isProtected } = library.entry(id);
    return {
        type,
        title,
        createdAt,
        editedAt,
        favorite,
        isProtected,
        ...(await readContent(library, { id, type })),
    };
}

// Returns everything that a user with the passcode can read, as plain JSON data.
export async function dumpLibrary(vault) {
    const library = vault.withOwnLocks();
    const passcodeIds = vault.security.passcodes().map(({ id }) => id);
    library.unlock(library.lockedWithin(), { passcodeIds });
    const dumpItems = (ids) => Promise.all(ids.map((id) => dumpItem(library, id)));
    return {
        live: await dumpItems(library.children(null, 'title')),
        deleted: await dumpItems(library.recentlyDeleted()),
    };
}
