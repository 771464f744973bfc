export const ROOT_ID = 'root';

export const isReadable = (page) => page.type !== 'locked' && page.type !== 'missing';

// In-memory equivalent of PageCache.swift.
export function createPageCache() {
    const pages = new Map();

    function savePage(page) {
        if (isReadable(page)) pages.set(page.id, page);
        else pages.delete(page.id);
    }

    const saveDirtyPage = (page) => savePage({ ...page, revision: 'dirty' });

    function retainPages(ids) {
        for (const id of pages.keys()) if (!ids.has(id)) pages.delete(id);
    }

    function evictPages(ids) {
        const retainedIds = new Set([ROOT_ID]);
        for (const id of retainedIds) {
            const folder = pages.get(id);
            if (folder?.type !== 'folder') continue;
            const rows = folder.rows.filter((row) => row.locked || !ids.has(row.id));
            if (rows.length < folder.rows.length) saveDirtyPage({ ...folder, rows });
            for (const row of rows) if (!row.locked) retainedIds.add(row.id);
        }
        retainPages(retainedIds);
    }

    return {
        readPage: (id) => pages.get(id),
        listPages: () => [...pages.values()],
        savePage,
        saveDirtyPage,
        retainPages,
        evictPages,
    };
}
