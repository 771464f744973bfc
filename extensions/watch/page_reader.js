import { splitText } from '../split_text.js';
import { computeChecksum } from './checksum.js';

const ROOT_ID = 'root';
const MAX_TEXT_ROW_LENGTH = 1500;
const ROWS_PER_YIELD = 1000;
const LOCKED_LABELS = { folder: 'Locked folder', note: 'Locked note', list: 'Locked list' };

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
const createEmptyPage = (id, type) => ({ id, type, title: '', revision: '', rows: [] });
const getNoteRevision = ({ title, bodyRevision }) => computeChecksum([title, bodyRevision]);

// Reads folders, notes and lists as watch pages, subject to the locks of `library`.
// A folder's revision covers its children's, so the watch finds changes by descending from the root.
export function createPageReader(library) {
    // Of folders and lists, by id.
    const revisions = new Map();
    let cachedRoot = null;
    let cachedPage = null;

    const getChildIds = (id) => library.children(id === ROOT_ID ? null : id);

    function buildChildRow(id) {
        const entry = library.entry(id);
        const { type, title, isLocked } = entry;
        if (isLocked) return { id, type, text: LOCKED_LABELS[type], locked: true };
        const revision = type === 'note' ? getNoteRevision(entry) : (revisions.get(id) ?? 'unknown');
        return { id, type, text: title, revision };
    }

    async function buildTextRows(noteId) {
        // A damaged note shows its error message, so that it does not fail the whole batch.
        const { body } = await library.readNote(noteId).catch((error) => {
            if (error.code !== 'damaged') throw error;
            return { body: error.message };
        });
        return splitText(body, MAX_TEXT_ROW_LENGTH).map((text, index) => ({
            id: String(index),
            type: 'text',
            text,
        }));
    }

    async function buildPage(id) {
        const entry = id === ROOT_ID ? { type: 'folder', title: 'Library' } : library.entry(id);
        if (!entry || entry.deleted || entry.type === 'item') return createEmptyPage(id, 'missing');
        if (entry.isLocked) return createEmptyPage(id, 'locked');

        const { type, title } = entry;
        if (type === 'note')
            return { id, type, title, revision: getNoteRevision(entry), rows: await buildTextRows(id) };

        const rows =
            type === 'list'
                ? library
                      .items(id)
                      .map((item) => ({ id: item.id, type: 'item', text: item.text, done: item.done }))
                : getChildIds(id).map(buildChildRow);
        const revision = computeChecksum([title, rows]);
        revisions.set(id, revision);
        return { id, type, title, revision, rows };
    }

    // Breadth-first, so every parent precedes its children.
    async function listContainerIds() {
        const containerIds = new Set([ROOT_ID]);
        let rowCount = 0;
        for (const id of containerIds) {
            if (library.entry(id)?.type === 'list') continue;
            for (const childId of getChildIds(id)) {
                if (library.entry(childId)?.type !== 'note') containerIds.add(childId);
                rowCount += 1;
                if (rowCount % ROWS_PER_YIELD === 0) await yieldToEventLoop();
            }
        }
        return [...containerIds];
    }

    async function computeRootRevision() {
        const containerIds = await listContainerIds();
        let rowsSinceYield = 0;
        for (const id of containerIds.reverse()) {
            const page = await buildPage(id);
            rowsSinceYield += page.rows.length + 1;
            if (rowsSinceYield >= ROWS_PER_YIELD) {
                rowsSinceYield = 0;
                await yieldToEventLoop();
            }
        }
        return revisions.get(ROOT_ID);
    }

    function getRootRevision() {
        const version = library.version();
        if (cachedRoot?.version !== version) cachedRoot = { version, revision: computeRootRevision() };
        return cachedRoot.revision;
    }

    // The last page is cached, because a long one is read once for each message that it spans.
    async function readPage(id) {
        const version = library.version();
        if (cachedPage?.page.id === id && cachedPage.version === version) return cachedPage.page;
        const page = await buildPage(id);
        cachedPage = { page, version };
        return page;
    }

    return { getRootRevision, readPage };
}
