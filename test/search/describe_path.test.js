import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePath } from '../../pages/search/describe_path.js';
import { openTestVault } from '../support/vaults.js';

async function describeNotePath(folderNames) {
    const { vault } = await openTestVault();
    let parentId = null;
    for (const name of folderNames) parentId = await vault.createFolder(parentId, name);
    return describePath(vault, await vault.createNote(parentId, { title: 'Tiles', body: '' }));
}

test('the path of an item at the root is "Library"', async () => {
    assert.equal(await describeNotePath([]), 'Library');
});

test('a path that fits on a line is shown in full', async () => {
    assert.equal(await describeNotePath(['A', 'B', 'C', 'D', 'E']), 'A › B › C › D › E');
});

test('a long path keeps its first and last folder', async () => {
    const folderNames = ['Personal', 'House and garden', 'Renovations', 'Kitchen'];
    assert.equal(await describeNotePath(folderNames), 'Personal › … › Kitchen');
});
