import { DEFAULT_LIST_ID, derivedId } from '../vault/records/ids.js';
import { SAMPLE_LIBRARY, SAMPLE_TODOS } from './sample_library.js';

export const SAMPLE_PASSCODE = '1234';

const DAY_MS = 24 * 60 * 60_000;

export const sampleId = (title) => derivedId(`sample/${title}`);

// A sunset over the sea.
async function drawPhoto() {
    const [width, height] = [1600, 900];
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    const colors = context.createLinearGradient(0, 0, 0, height);
    colors.addColorStop(0, '#F7B267');
    colors.addColorStop(0.55, '#F4845F');
    colors.addColorStop(0.55, '#27496D');
    colors.addColorStop(1, '#142850');
    context.fillStyle = colors;
    context.fillRect(0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}

function flatten(samples, parentId, photo) {
    return samples.flatMap(({ contents = [], daysAgo, hasPhoto, ...sample }) => {
        const id = sampleId(sample.title);
        const editedAt = Date.now() - daysAgo * DAY_MS;
        return [
            { ...sample, id, parentId, createdAt: editedAt, editedAt, photo: hasPhoto ? photo : null },
            ...flatten(contents, id, photo),
        ];
    });
}

// The locked samples take the sample passcode, unless another is set already.
export async function addSampleNotes(session, makePhoto = drawPhoto) {
    const { vault } = session.getState();
    if (!session.passcode.isSet()) await session.passcode.set(SAMPLE_PASSCODE);
    const added = await vault.importBatch(flatten(SAMPLE_LIBRARY, null, await makePhoto()));
    if (added.length === 0) return;
    await vault.addItems(await vault.defaultList(), SAMPLE_TODOS);
    await vault.setFavorite([DEFAULT_LIST_ID], true);
}

export const hasSampleNotes = (vault) => SAMPLE_LIBRARY.some(({ title }) => vault.entry(sampleId(title)));

// The passcode stays, and so does anything else that was put in a sample folder.
export async function removeSampleNotes(session) {
    const { vault } = session.getState();
    const unlocked = vault.withOwnLocks();
    const ids = flatten(SAMPLE_LIBRARY, null, null).map(({ id }) => id);
    const passcodeIds = vault.security.passcodes().map(({ id }) => id);
    unlocked.unlock(unlocked.lockedWithin(null), { passcodeIds });

    const todos = unlocked.items(DEFAULT_LIST_ID).filter(({ text }) => SAMPLE_TODOS.includes(text));
    await unlocked.remove(todos.map(({ id }) => id));
    await unlocked.deleteForever(ids);
}
