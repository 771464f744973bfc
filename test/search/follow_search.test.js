import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followSearch } from '../../pages/search/follow_search.js';
import { describePath } from '../../pages/search/describe_path.js';
import { openTestVault, setPasscode } from '../support/vaults.js';

function follow(vault, query) {
    let latest;
    let wake = () => {};
    const stop = followSearch(vault, query, {}, (found) => {
        latest = found;
        wake();
    });
    async function reaches(ids) {
        while (!latest?.done || String(latest.results.map(({ id }) => id)) !== String(ids)) {
            await new Promise((resolve) => (wake = resolve));
        }
    }
    return { stop, reaches, latest: () => latest };
}

test('results follow edits and locks, until the search is stopped', async () => {
    const { vault } = await openTestVault();
    const proof = await setPasscode(vault);
    const search = follow(vault, 'invoice');
    await search.reaches([]);

    const id = await vault.createNote(null, { title: 'Kitchen', body: 'paid invoice 42' });
    await search.reaches([id]);
    await vault.lock(id);
    await search.reaches([]);
    vault.unlock([id], proof);
    await search.reaches([id]);

    search.stop();
    await vault.remove([id]);
    await vault.search('invoice');
    assert.deepEqual(search.latest().results, [{ id, inTitle: false }]);
});

test('a deep path keeps its two ends, and stops at a locked folder', async () => {
    const { vault } = await openTestVault();
    await setPasscode(vault);
    const folders = [];
    for (const name of 'ABCDE') folders.push(await vault.createFolder(folders.at(-1) ?? null, name));
    const id = await vault.createNote(folders.at(-1), { title: 'Deep', body: '' });

    assert.equal(describePath(vault, folders[0]), 'Library');
    assert.equal(describePath(vault, id), 'A › … › D › E');
    await vault.lock(folders[1]);
    assert.equal(describePath(vault, id), 'A › B');
});
