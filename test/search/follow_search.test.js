import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followSearch } from '../../pages/search/follow_search.js';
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
