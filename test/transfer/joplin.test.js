import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildImage, buildJoplinFile, buildTar, prefixPaths, toJoplinId } from './fixtures.js';
import { importFiles, importSingleNote } from './support.js';

const importJex = async (...files) => importFiles({ 'all.jex': await buildTar(Object.assign({}, ...files)) });

const importNote = async (text, fields, ...otherFiles) =>
    (await importJex(buildJoplinFile(1, 'note', text, fields), ...otherFiles)).notes[0];

test('the folder tree is kept, including empty folders', async () => {
    const { paths } = await importJex(
        buildJoplinFile(1, 'note', 'Trip', { parent_id: toJoplinId(2) }),
        buildJoplinFile(2, 'folder', 'Travel', { parent_id: toJoplinId(3) }),
        buildJoplinFile(3, 'folder', 'Home'),
        buildJoplinFile(4, 'folder', 'Empty'),
    );
    assert.deepEqual(paths, ['Empty', 'Home', 'Home/Travel', 'Home/Travel/Trip']);
});

test('a folder cycle is broken', async () => {
    const { paths } = await importJex(
        buildJoplinFile(1, 'folder', 'A', { parent_id: toJoplinId(2) }),
        buildJoplinFile(2, 'folder', 'B', { parent_id: toJoplinId(1) }),
    );
    assert.deepEqual(paths, ['B', 'B/A']);
});

test('only the last block of a record is metadata', async () => {
    assert.equal((await importNote('Trip\n\nid: not a field\n\nText')).body, 'id: not a field\n\nText');
});

test('user_created_time takes precedence over created_time', async () => {
    const fields = {
        created_time: '2023-01-01T00:00:00.000Z',
        user_created_time: '2015-01-01T00:00:00.000Z',
    };
    assert.equal((await importNote('Trip', fields)).createdAt, Date.UTC(2015, 0));
});

test('a linked image resource becomes the photo', async () => {
    const resource = buildJoplinFile(2, 'resource', 'map.png', { mime: 'image/png' });
    const data = { [`resources/${toJoplinId(2)}.png`]: buildImage('map') };
    assert.equal(
        (await importNote(`Trip\n\n![](:/${toJoplinId(2)})`, {}, resource, data)).photo,
        'image map',
    );
});

test('a link to another note is replaced by its title', async () => {
    const { body } = await importNote(
        `A\n\n[see](:/${toJoplinId(2)})`,
        {},
        buildJoplinFile(2, 'note', 'Plan'),
    );
    assert.equal(body, '[see](Plan)');
});

test('tags are resolved through note-tag records', async () => {
    const link = buildJoplinFile(3, 'noteTag', null, { note_id: toJoplinId(1), tag_id: toJoplinId(2) });
    const { body } = await importNote('Trip', {}, buildJoplinFile(2, 'tag', 'summer'), link);
    assert.equal(body, 'Tags: summer');
});

test('a to-do note without a body becomes a to-do list', async () => {
    const { items } = await importNote('Call', { is_todo: 1, todo_completed: 1600000000000 });
    assert.deepEqual(items, [['Call', true]]);
});

test('a to-do note with a body keeps its checkbox as the first line', async () => {
    const { body } = await importNote('Pay\n\nThe rent', { is_todo: 1, todo_completed: 0 });
    assert.equal(body, '[ ] Pay\n\nThe rent');
});

test('an HTML note is converted to text', async () => {
    assert.equal((await importNote('Clip\n\n<h1>Web</h1>page', { markup_language: 2 })).body, 'Web\n\npage');
});

test('a deleted note goes to Recently deleted', async () => {
    const { trash } = await importJex(buildJoplinFile(1, 'note', 'Old', { deleted_time: 1700000000000 }));
    assert.equal(trash[0].title, 'Old');
});

test('a raw export directory with CRLF line endings is imported', async () => {
    const [[path, text]] = Object.entries(buildJoplinFile(1, 'note', 'Trip\n\nOne\nTwo'));
    const note = await importSingleNote(prefixPaths('raw', { [path]: text.replaceAll('\n', '\r\n') }));
    assert.deepEqual([note.path, note.body], ['Trip', 'One\nTwo']);
});

test('a text attachment is not imported as a note', async () => {
    const { paths } = await importJex(
        buildJoplinFile(1, 'note', `Trip\n\n[log](:/${toJoplinId(2)})`),
        buildJoplinFile(2, 'resource', 'log.txt', { mime: 'text/plain' }),
        { [`resources/${toJoplinId(2)}.txt`]: 'Attached text' },
    );
    assert.deepEqual(paths, ['Trip']);
});
