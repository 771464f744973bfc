import assert from 'node:assert/strict';
import { wordsIn } from './model.js';

async function contentOf(library, id) {
    const { type, isLocked } = library.entry(id);
    if (type !== 'note' || isLocked) return library.items(id).filter(() => type === 'list');
    const photo = await library.readPhoto(id);
    return [await library.readNote(id), photo?.bytes && Buffer.from(photo.bytes).toString()];
}

// Someone who knows every passcode but one sees nothing that was typed under that one.
export async function checkLocks(device, { model, random, passcodeIds }) {
    const unknown = random.pick(passcodeIds);
    if (!unknown) return;
    const library = device.vault.withOwnLocks();
    const ids = [...device.records().keys()].filter(library.entry);
    library.unlock(ids, { passcodeIds: passcodeIds.filter((id) => id !== unknown) });
    await Promise.all(ids.map(library.loadPreview));
    const isSecret = (word) =>
        model.words.get(word).locks.includes(unknown) && !model.words.get(word).isFreed;

    for (const id of ids) {
        const entry = library.entry(id);
        if (model.placedLocks(device.records(), id).includes(unknown))
            assert.ok(entry.isLocked, `${id} is open beneath a lock`);
        const hasHistory = entry.type === 'note' && !entry.isLocked && !model.everUnlocked.has(id);
        const shown = [entry, await contentOf(library, id), hasHistory && (await library.versions(id))];
        assert.deepEqual(wordsIn(shown).filter(isSecret), [], `Locked text shows on ${device.name}`);
    }
}

// All that a user with every passcode can reach, by walking down from the root.
async function readLibrary(device, passcodeIds) {
    const library = device.vault.withOwnLocks();
    const ids = [...device.records().keys()].filter(library.entry).sort();
    library.unlock(ids, { passcodeIds });
    await Promise.all(ids.map(library.loadPreview));
    async function walk(id) {
        const entry = library.entry(id);
        const inside =
            entry.type === 'folder'
                ? await Promise.all(library.children(id).map(walk))
                : await contentOf(library, id);
        return { entry, inside };
    }
    const deleted = ids.filter((id) => library.entry(id).deleted);
    return {
        live: await Promise.all(library.children(null).map(walk)),
        deleted: await Promise.all(deleted.map(walk)),
    };
}

// Sync never uploads a photo record without its bytes, so a record whose bytes were destroyed on every device
// and on the server stays local.
function getSyncableRecords(device, devices) {
    const hasBytes = (id) => devices.some(({ disk, keys }) => disk.blobs.has(`${keys.id}_${id}`));
    const isSyncable = ([id, record]) => record.type !== 'photo' || record.purged || hasBytes(id);
    return new Map([...device.records()].filter(isSyncable));
}

export async function checkOutcome({ devices, model, passcodeIds }) {
    const [first, ...others] = devices;
    const library = await readLibrary(first, passcodeIds);
    for (const other of others) {
        assert.deepEqual(
            getSyncableRecords(other, devices),
            getSyncableRecords(first, devices),
            `${other.name} holds other records than ${first.name}`,
        );
        assert.deepEqual(await readLibrary(other, passcodeIds), library);
    }

    const [live, deleted] = [new Set(wordsIn(library.live)), new Set(wordsIn(library.deleted))];
    const isAccountedFor = ({ word, homes, mayVanish, isDeleted }) =>
        homes.size === 0 ||
        mayVanish ||
        live.has(word) ||
        (isDeleted && (deleted.has(word) || model.hasMonthPassed));
    const lost = [...model.words.values()].filter((entry) => !isAccountedFor(entry)).map(({ word }) => word);
    assert.equal(lost.length, 0, `Lost: ${lost}`);
    model.assertNoFalseCopies();
}
