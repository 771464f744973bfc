// What a person does on one device. Each tells the model what that person had seen, and then calls the vault.

const FOLDER_NAMES = ['Home', 'home', 'Work', 'Trips', 'Ideas'];

export function createUser(device, { random, model, passcodeIds }) {
    const { vault } = device;
    const records = device.records();

    const all = (...types) => vault.newest().filter((id) => types.includes(vault.entry(id).type));
    // Mostly the same few, so that devices collide.
    const one = (ids) => random.pick([...ids].sort().slice(0, random.chance(0.7) ? 2 : Infinity));
    const anyThing = () => random.pick(vault.newest());
    const anyFolder = () => (random.chance(0.25) ? null : (random.pick(all('folder')) ?? null));
    const anyItem = (listId = opened(one(all('list')))) =>
        listId && one(vault.items(listId).map(({ id }) => id));

    function opened(id) {
        if (id) vault.unlock([id, ...vault.lockedWithin([id])], { passcodeIds });
        return id;
    }

    function within(id) {
        const found = new Set([id]);
        for (const parent of found) {
            for (const record of records.values())
                if (record.fields.parent?.[1] === parent) found.add(record.id);
        }
        return [...found].filter((each) => records.has(each));
    }

    const wordsWithin = (id) => within(id).flatMap((each) => model.wordsOf(records.get(each)));
    const typeInto = (recordId, placeId, replaces, kind = 'text') =>
        model.type({ recordId, kind, replaces, locks: model.placedLocks(records, placeId) });

    async function free(id) {
        await vault.flushDrafts();
        model.mark(wordsWithin(id), 'isFreed');
        for (const each of within(id)) model.everUnlocked.add(each);
    }

    async function openDraft(id, options) {
        await device.draft?.close();
        device.draft = vault.openDraft(id, options);
        await device.draft.flush();
    }

    function type(folderId) {
        const { id, status, body } = device.draft.getState();
        if (status === 'ready')
            device.draft.edit({ body: typeInto(id, records.has(id) ? id : folderId, body) });
    }

    const given = (choose, act) => async () => {
        const id = opened(choose());
        if (id) await act(id);
    };

    return [
        [3, 'make a folder', () => vault.createFolder(opened(anyFolder()), random.pick(FOLDER_NAMES))],
        [
            3,
            'write a note',
            async (folderId = opened(anyFolder())) => {
                await openDraft(vault.newId(), { folderId, isNew: true });
                type(folderId);
                await device.draft.flush();
            },
        ],
        [
            10,
            'edit a note',
            given(
                () => one(all('note')),
                async (id) => {
                    await openDraft(id);
                    type();
                    await device.draft.flush();
                },
            ),
        ],
        [4, 'type on', () => device.draft && type()],
        [2, 'pause typing', () => device.draft?.flush()],
        [
            2,
            'attach a photo',
            given(
                () => one(all('note')),
                (id) => {
                    const word = typeInto(id, id, model.photoIn(records.get(id)), 'photo');
                    return vault.setPhoto(id, {
                        bytes: Buffer.from(word),
                        width: Number(word.slice(1, -1)),
                        height: 1,
                    });
                },
            ),
        ],
        [1, 'make a list', () => vault.createList(opened(anyFolder()), 'List')],
        [
            2,
            'add a to-do',
            given(
                () => one(all('list')),
                (id) => vault.addItems(id, [typeInto(null, id)]),
            ),
        ],
        [
            1,
            'dictate a to-do',
            async () => vault.quickAdd({ kind: 'todo', text: typeInto(null, await vault.defaultList()) }),
        ],
        [
            3,
            'edit a to-do',
            given(anyItem, (id) => vault.editItem(id, typeInto(id, id, model.textIn(records.get(id))))),
        ],
        [1, 'tick', given(anyItem, (id) => vault.setDone([id], random.chance(0.7)))],
        [
            1,
            'drag',
            given(anyItem, (id) => vault.moveItem(id, random.pick(vault.items(vault.entry(id).parentId)).id)),
        ],
        [1, 'rename', given(anyThing, (id) => vault.rename(id, random.pick(FOLDER_NAMES)))],
        [1, 'star', given(anyThing, (id) => vault.setFavorite([id], random.chance(0.7)))],
        [
            4,
            'move',
            given(anyThing, async (id) => {
                if (vault.entry(vault.entry(id).parentId)?.isProtected) await free(id);
                await vault.move([id], anyFolder());
            }),
        ],
        [
            3,
            'delete',
            given(
                () => (random.chance(0.8) ? anyThing() : anyItem()),
                async (id) => {
                    await vault.flushDrafts();
                    model.mark(wordsWithin(id), 'isDeleted');
                    await vault.remove([id]);
                },
            ),
        ],
        [
            1,
            'restore',
            given(
                () => random.pick(vault.recentlyDeleted()),
                (id) => vault.restore([id]),
            ),
        ],
        [
            2,
            'delete forever',
            given(
                () => random.pick(vault.recentlyDeleted()),
                (id) => {
                    model.mark(wordsWithin(id), 'mayVanish');
                    return vault.deleteForever([id]);
                },
            ),
        ],
        [
            3,
            'lock',
            given(anyThing, async (id) => {
                if (vault.security.passcodes().length === 0) {
                    passcodeIds.push(`passcode ${passcodeIds.length}`);
                    await vault.security.savePasscodes([
                        { id: passcodeIds.at(-1), hash: 'hash', salt: 'salt' },
                    ]);
                }
                await vault.lock(id);
            }),
        ],
        [
            1,
            'remove a lock',
            given(
                () => vault.newest().find((id) => vault.entry(id).hasLock),
                async (id) => {
                    await free(id);
                    await vault.removeLock(id);
                },
            ),
        ],
        [1, 'leave the app', () => vault.relock()],
    ];
}
