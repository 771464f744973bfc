import { LIMITS } from '../vault/limits.js';
import { derivedId } from '../vault/records/ids.js';
import { splitText } from './split_text.js';

// A character takes at most four bytes in UTF-8.
const MAX_CHUNK_LENGTH = LIMITS.bodySize / 4;

// Saves dictated or shared `text`, idempotently by `id`. There is no screen to report a 'too_long' error on,
// so text above the body size limit is saved as several notes.
export async function addText(vault, { id, kind, text }) {
    if (!text.trim()) return;
    try {
        await vault.quickAdd({ id, kind, text });
    } catch (error) {
        if (error.code !== 'too_long') throw error;
        const chunks = splitText(text, MAX_CHUNK_LENGTH).filter((chunk) => chunk.trim());
        for (const [index, chunk] of chunks.entries()) {
            await vault.quickAdd({ id: derivedId(`${id}/${index}`), kind: 'note', text: chunk });
        }
    }
}
