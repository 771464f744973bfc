import { DEFAULT_LIST_ID } from '../../vault/records/ids.js';
import { computeSha256 } from '../digest.js';

// Returns `resolveNoteId(parsedNote, convertedNote)`. Ids derive from the content, so a repeated import finds
// each note already stored. Identical notes are distinguished by their occurrence number.
export function createNoteIdResolver(parts, vault, deriveId) {
    const occurrenceCounts = new Map();
    let isDefaultListIdUsed = Boolean(vault.entry(DEFAULT_LIST_ID));

    async function deriveContentId(note, { title, text, tagLine }) {
        const attachmentSizes = note.attachments.map(({ file }) => file?.size);
        const discriminator = note.createdAt ?? note.editedAt ?? [note.parent?.title, attachmentSizes];
        const attachmentNames = note.attachments.map(({ name }) => name);
        const content = JSON.stringify([title, tagLine, discriminator, attachmentNames]) + text;
        const digest = await computeSha256(parts, parts.codec.toUtf8(content));
        const occurrence = (occurrenceCounts.get(digest) ?? 0) + 1;
        occurrenceCounts.set(digest, occurrence);
        return deriveId(`${digest} ${occurrence}`);
    }

    return async function resolveNoteId(note, converted) {
        const original = note.origin && vault.entry(note.origin.id);
        if (original && !original.deleted && original.editedAt === note.editedAt) return original.id;

        const id = await deriveContentId(note, converted);
        const isDefaultList = converted.items && note.origin?.id === DEFAULT_LIST_ID;
        if (!isDefaultList || isDefaultListIdUsed || vault.entry(id)) return id;
        isDefaultListIdUsed = true;
        return DEFAULT_LIST_ID;
    };
}
