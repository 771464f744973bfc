import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankChoices } from '../../pages/commands/command_list.js';

const named = (...labels) => labels.map((label) => ({ label }));
const COMMANDS = named('New note', 'Delete', 'Recently deleted', 'Settings');
const ranked = (items, query) => rankChoices(named(...items), COMMANDS, query).map(({ label }) => label);

test('a half-typed title comes before a command that starts the same', () => {
    assert.deepEqual(ranked(['Model ships', 'Delhi'], 'del'), [
        'Delhi',
        'Delete',
        'Model ships',
        'Recently deleted',
    ]);
});

test("a command's whole name comes before items that only start with it", () => {
    assert.deepEqual(ranked(['Settings of the oven'], 'SETTINGS'), ['Settings', 'Settings of the oven']);
});

test('the words of a command match in any order', () => {
    assert.deepEqual(ranked([], 'note new'), ['New note']);
});
