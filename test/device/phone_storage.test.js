import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withSplitValues } from '../../device/phone/storage.js';
import { createMemoryStorage } from '../support/node_parts.js';

const MB = 1024 * 1024;

// A phone's SQLite: it stores UTF-8, can't read a row over 2 MB, and takes 999 keys at once.
// After `writesLeft` writes, the app has been killed.
function phoneRows(values = new Map(), writesLeft = Infinity) {
    const memory = createMemoryStorage(values);
    const bounded = (keys) => (assert.ok(keys.length <= 999), keys);
    const write = () => assert.ok(writesLeft-- > 0, 'killed');
    return {
        values,
        getAllKeys: memory.getAllKeys,
        getMany: (keys) => memory.getMany(bounded(keys)),
        async setMany(rows) {
            write();
            for (const key of bounded(Object.keys(rows))) {
                const bytes = Buffer.from(rows[key]);
                assert.ok(bytes.length < 2 * MB);
                values.set(key, bytes.toString());
            }
        },
        async removeMany(keys) {
            write();
            await memory.removeMany(bounded(keys));
        },
    };
}

const read = async (rows, key) => (await withSplitValues(rows).getMany([key]))[key];

test('an 11 MB value comes back whole after a restart, and its parts are not listed', async () => {
    const rows = phoneRows();
    const value = '0123456789a'.repeat(MB);
    await withSplitValues(rows).setMany({ big: value, small: 'x' });

    assert.ok((await read(rows, 'big')) === value);
    assert.equal(await read(rows, 'absent'), null);
    assert.deepEqual(await withSplitValues(rows).getAllKeys(), ['big', 'small']);
});

test('long text in any script is never cut inside a character', async () => {
    for (const value of ['😀'.repeat(MB), `a${'😀'.repeat(MB)}`, '京'.repeat(MB)]) {
        const rows = phoneRows();
        await withSplitValues(rows).setMany({ key: value });
        assert.ok((await read(rows, 'key')) === value);
    }
});

test('a short value that looks like a count of parts stays itself', async () => {
    const rows = phoneRows();
    await withSplitValues(rows).setMany({ key: 'parts:3', empty: '' });
    assert.equal(await read(rows, 'key'), 'parts:3');
    assert.equal(await read(rows, 'empty'), '');
});

test('shrinking or removing a long value leaves none of its parts', async () => {
    const rows = phoneRows();
    await withSplitValues(rows).setMany({ a: 'a'.repeat(3 * MB), b: 'b'.repeat(3 * MB) });

    const afterRestart = withSplitValues(rows);
    await afterRestart.setMany({ a: 'short' });
    await afterRestart.removeMany(['b']);
    assert.deepEqual([...rows.values], [['a', 'short']]);
});

test('thousands of keys are read and removed in batches that SQLite takes', async () => {
    const keys = Array.from({ length: 2500 }, (_, index) => `key/${index}`);
    const rows = phoneRows(new Map(keys.map((key) => [key, key])));
    const storage = withSplitValues(rows);

    assert.deepEqual(Object.values(await storage.getMany(keys)), keys);
    await storage.removeMany(keys);
    assert.equal(rows.values.size, 0);
});

test('a read beside a write gives one value or the other, never a mix', async () => {
    const storage = withSplitValues(phoneRows());
    const [first, second] = ['a'.repeat(2 * MB), 'b'.repeat(MB)];
    await storage.setMany({ key: first });

    const reading = storage.getMany(['key']);
    await storage.setMany({ key: second });
    assert.ok((await reading).key === first);
});

test('killed at any write, a batch is stored whole or not at all, and old text goes with it', async () => {
    const size = fc.constantFrom(1, 700_000, 1_900_000);
    const killedWrite = async (oldSize, newSize, writesLeft) => {
        const { values } = phoneRows();
        await withSplitValues(phoneRows(values)).setMany({ text: 'O'.repeat(oldSize), mark: '1' });
        const isSaved = await withSplitValues(phoneRows(values, writesLeft))
            .setMany({ text: 'N'.repeat(newSize), mark: '2' })
            .then(
                () => true,
                () => false,
            );

        const { text, mark } = await withSplitValues(phoneRows(values)).getMany(['text', 'mark']);
        assert.equal(mark, isSaved ? '2' : '1');
        assert.ok(text === (isSaved ? 'N'.repeat(newSize) : 'O'.repeat(oldSize)));
        assert.equal(
            [...values.values()].some((row) => row.includes('O')),
            !isSaved,
        );
        await withSplitValues(phoneRows(values)).removeMany(['text', 'mark']);
        assert.equal(values.size, 0);
    };
    await fc.assert(fc.asyncProperty(size, size, fc.nat(2), killedWrite), { seed: 1, numRuns: 60 });
});

test('parts that a killed removal left behind go at the next write', async () => {
    const rows = phoneRows();
    await withSplitValues(rows).setMany({ key: 'a'.repeat(2 * MB) });
    rows.values.delete('key');

    await withSplitValues(rows).setMany({ other: 'x' });
    assert.deepEqual([...rows.values.keys()], ['other']);
});
