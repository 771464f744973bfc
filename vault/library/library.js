import { createDrafts } from '../drafts/drafts.js';
import { createListeners } from '../listeners.js';
import { createGate } from '../locks/gate.js';
import { describeMatch } from '../search/describe_match.js';
import { createSearch } from '../search/search.js';
import { createDeleting } from './deleting.js';
import { createEntries } from './entries.js';
import { createFiling } from './filing.js';
import { createImporting } from './importing.js';
import { createLists } from './lists.js';
import { createLocking } from './locking.js';
import { createNotes } from './notes.js';
import { createPhotos } from './photos.js';
import { createPreviewLoader } from './previews.js';

// Everything that a screen may read or change, behind one lock gate. Listeners get the ids that changed.
export function createLibrary(core) {
    const listeners = createListeners();
    let ownChanges = 0;

    function announceOwn() {
        ownChanges += 1;
        drafts.follow([]);
        listeners.notify([]);
    }

    const gate = createGate(core.tree, announceOwn);
    const drafts = createDrafts(core, gate, announceOwn);

    const library = {
        ...createEntries(core, gate),
        ...createNotes(core, gate, drafts),
        ...createPhotos(core, gate),
        ...createLists(core, gate),
        ...createFiling(core, gate, drafts),
        ...createDeleting(core, gate, drafts),
        ...createLocking(core, gate, drafts),
        ...createImporting(core),
        ...createSearch(core, gate),
        describeMatch: (id, query) => describeMatch(library, id, query),
        loadPreview: createPreviewLoader(core, gate, announceOwn),
        newId: core.newId,
        version: () => core.version() + ownChanges,
        subscribe(listener) {
            const stops = [core.subscribe(listener), listeners.subscribe(listener)];
            return () => stops.forEach((stop) => stop());
        },
    };
    return { library, drafts };
}
