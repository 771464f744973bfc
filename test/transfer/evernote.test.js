import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitNotes } from '../../transfer/readers/evernote/split_notes.js';
import { buildEnex, buildEnexNote, buildEnexResource } from './fixtures.js';
import { importFiles } from './support.js';

const importNotes = (...notes) => importFiles({ 'Trips.enex': buildEnex(...notes) });
const importNote = async (html, options) => (await importNotes(buildEnexNote('A', html, options))).notes[0];

const buildTask = (title, status, sortWeight, groupId = 'g1') =>
    `<task><title>${title}</title><taskStatus>${status}</taskStatus><sortWeight>${sortWeight}</sortWeight>` +
    `<taskGroupNoteLevelID>${groupId}</taskGroupNoteLevelID></task>`;

const TASK_PLACEHOLDER = '<div style="--en-task-group:true; --en-id:g1;"><div>Not supported</div></div>';
const TASKS = [buildTask('Eggs', 'open', 'Q'), buildTask('Milk', 'completed', 'C')];

test('each ENEX file becomes a folder', async () => {
    const { paths } = await importFiles({
        'Trips.enex': buildEnex(buildEnexNote('Fish &amp; chips', '')),
        'Work.ENEX': buildEnex(buildEnexNote('Plan', '')),
    });
    assert.deepEqual(paths, ['Trips', 'Trips/Fish & chips', 'Work', 'Work/Plan']);
});

test('tags become the last line', async () => {
    const { body } = await importNote('<div>Hot</div>', { children: ['<tag>food</tag><tag>to try</tag>'] });
    assert.equal(body, 'Hot\n\nTags: food, to try');
});

const CHECKLIST_FORMS = {
    'en-todo elements': [
        '<div><en-todo checked="true"/>Milk</div><div><en-todo checked="false"></en-todo>Eggs</div>',
    ],
    'styled list items': [
        '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>Milk</div></li>' +
            '<li style="--en-checked:false;"><div>Eggs</div></li></ul>',
    ],
    'task elements': [TASK_PLACEHOLDER, { children: TASKS }],
};

for (const [form, [html, options]] of Object.entries(CHECKLIST_FORMS)) {
    test(`a checklist of ${form} becomes a to-do list`, async () => {
        const { items } = await importNote(html, options);
        assert.deepEqual(items.flat(), ['Milk', true, 'Eggs', false]);
    });
}

test('tasks replace their placeholder', async () => {
    const { body } = await importNote(`<div>Before</div>${TASK_PLACEHOLDER}<div>After</div>`, {
        children: TASKS,
    });
    assert.equal(body, 'Before\n[x] Milk\n[ ] Eggs\nAfter');
});

test('tasks without a placeholder are appended', async () => {
    const { body } = await importNote('Text', { children: TASKS });
    assert.equal(body, 'Text\n\n[x] Milk\n[ ] Eggs');
});

test('a nested checklist stays a note', async () => {
    const html = '<ul style="--en-todo:true;"><li>Top</li><ul style="--en-todo:true;"><li>Sub</li></ul></ul>';
    assert.equal((await importNote(html)).body, '[ ] Top\n  [ ] Sub');
});

test('a tagged checklist stays a note', async () => {
    const { body } = await importNote('<en-todo/>Milk', { children: ['<tag>shop</tag>'] });
    assert.equal(body, '[ ] Milk\n\nTags: shop');
});

test('a checklist with an item over the length limit stays a note', async () => {
    const text = 'x'.repeat(501);
    assert.equal((await importNote(`<en-todo/>${text}`)).body, `[ ] ${text}`);
});

test('dates padded with whitespace are parsed', async () => {
    const dates = '<created>\n 19691006T084413Z \n</created><updated> 20210203T040506Z</updated>';
    const { createdAt, editedAt } = await importNote('', { dates });
    assert.deepEqual([createdAt, editedAt], [Date.UTC(1969, 9, 6, 8, 44, 13), Date.UTC(2021, 1, 3, 4, 5, 6)]);
});

test('an impossible date falls back to the other date with a warning', async () => {
    const dates = '<created>20200230T000000Z</created><updated>20210101T000000Z</updated>';
    const { notes, report } = await importNotes(buildEnexNote('A', '', { dates }));
    assert.equal(notes[0].createdAt, Date.UTC(2021, 0));
    assert.match(report.details[0].warnings[0], /20200230T000000Z/);
});

test('a 304-character title is truncated at a code point and kept whole in the body', async () => {
    const title = `${'a'.repeat(199)}😀${'b'.repeat(104)}`;
    const { getEntry } = await importNotes(buildEnexNote(title, 'Text'));
    assert.equal(getEntry(`Trips/${'a'.repeat(199)}😀`).body, `${title}\n\nText`);
});

test('nested and split CDATA sections lose no text', async () => {
    const { body } = await importNote(
        '<div>one</div><![CDATA[>]]><div>two ]]]]><![CDATA[> </note> three</div>',
    );
    assert.equal(body, 'one\n>\ntwo ]]> three');
});

test('an unclosed element or CDATA section does not affect the next note', async () => {
    const { notes } = await importNotes(
        buildEnexNote('A', '<div><b>one'),
        buildEnexNote('B', 'two').replace(']]>', ''),
        buildEnexNote('C', 'three'),
    );
    const bodies = notes.map(({ body }) => body);
    assert.deepEqual(bodies, ['one', 'two', 'three']);
});

const UNREADABLE_NOTES = [
    ['invalid UTF-8', 'caf\xe9', /not UTF-8/],
    ['excessive nesting', '<div>'.repeat(6000), /nested too deeply/],
];

for (const [defect, html, message] of UNREADABLE_NOTES) {
    test(`a note with ${defect} is reported by title and the import continues`, async () => {
        const enex = buildEnex(buildEnexNote('Invalid', html), buildEnexNote('Valid', ''));
        const { paths, report } = await importFiles({ 'Trips.enex': Buffer.from(enex, 'latin1') });
        assert.deepEqual(paths, ['Trips', 'Trips/Valid']);
        assert.equal(report.errors[0].name, 'Invalid');
        assert.match(report.errors[0].message, message);
    });
}

test('a truncated file imports its complete notes and reports where it ends', async () => {
    const enex = buildEnex(buildEnexNote('Complete', 'a'), buildEnexNote('Partial', 'b')).slice(0, -40);
    const { paths, report } = await importFiles({ 'Trips.enex': enex });
    assert.deepEqual(paths, ['Trips', 'Trips/Complete']);
    assert.match(report.errors[0].message, /cut off after note 1/);
});

test('splitNotes yields the same result for every chunk size', async () => {
    const withResource = buildEnexNote('Å', 'é', { children: [buildEnexResource('a', 'b', 'c')] });
    const bytes = Buffer.from(buildEnex(withResource, buildEnexNote('B', '')));
    async function splitWithChunkSize(size) {
        function* readChunks() {
            for (let offset = 0; offset < bytes.length; offset += size)
                yield bytes.subarray(offset, offset + size);
        }
        const results = [];
        for await (const { xml, dataRanges } of splitNotes({ readChunks })) {
            results.push({ xml: Buffer.from(xml).toString(), dataRanges });
        }
        return results;
    }
    const expected = await splitWithChunkSize(bytes.length);
    assert.equal(expected.length, 2);
    for (let size = 1; size < 40; size++) assert.deepEqual(await splitWithChunkSize(size), expected);
});
