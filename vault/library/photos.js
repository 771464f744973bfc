import { LIMITS } from '../limits.js';
import { emptyRecord, valueOf } from '../records/record.js';
import { Refusal } from '../refusal.js';
import { purgePhotos } from './deleting.js';

export const photoValues = (noteId, { width, height }, now) => ({
    parent: noteId,
    size: { width, height },
    createdAt: now,
});

export function checkPhotoSize({ bytes }) {
    // Padding can add an eighth near the limit.
    if (bytes.length >= (LIMITS.sealedSize * 7) / 8 - 4)
        throw new Refusal('too_long', 'This photo is too large to store');
}

export function createPhotos(core, gate) {
    const { store, tree, ledger, photoStore, now, newId } = core;

    // The old photo goes only once the note no longer points at it.
    async function point(noteId, photoId, addPhotoRecord) {
        let oldId;
        await ledger.rewrite([gate.existing(noteId)], (edit, record, row) => {
            oldId = row.photoId;
            addPhotoRecord?.(edit);
            edit.write(record, { photo: photoId, editedAt: now() }, tree.locksOver(row));
        });
        await purgePhotos(core, [oldId]);
    }

    return {
        async setPhoto(noteId, photo) {
            gate.opened(noteId);
            checkPhotoSize(photo);
            const id = newId();
            await photoStore.put(id, photo.bytes);
            try {
                await point(noteId, id, (edit) =>
                    edit.write(emptyRecord(id, 'photo'), photoValues(noteId, photo, now())),
                );
            } catch (error) {
                if (!store.rows().has(id)) await photoStore.remove(id);
                throw error;
            }
        },
        async removePhoto(noteId) {
            gate.opened(noteId);
            await point(noteId, null);
        },
        async readPhoto(noteId) {
            const { photoId } = gate.opened(noteId);
            if (!photoId || store.rows().get(photoId)?.purged) return null;
            const [[record], bytes] = await Promise.all([store.read([photoId]), photoStore.read(photoId)]);
            gate.opened(noteId);
            return { bytes, width: null, height: null, ...(record && valueOf(record, 'size')) };
        },
    };
}
