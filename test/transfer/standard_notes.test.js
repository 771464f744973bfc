import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setPasscode } from '../support/vaults.js';
import {
    buildStandardNotesItem,
    buildStandardNotesJson,
    buildZip,
    STANDARD_NOTES_FILE_NAME,
} from './fixtures.js';
import { importFiles, importSingleNote, openDevice } from './support.js';

function buildFiles(content, ...otherItems) {
    const note = buildStandardNotesItem('Note', 'note', { title: 'A', text: '', ...content });
    return { [STANDARD_NOTES_FILE_NAME]: buildStandardNotesJson(note, ...otherItems) };
}

const importNote = (content, ...otherItems) => importSingleNote(buildFiles(content, ...otherItems));
const buildNode = (type, fields, ...children) => ({ type, ...fields, children });
const buildTextNode = (text) => ({ type: 'text', text });
const buildLexicalContent = (...nodes) => ({
    noteType: 'super',
    text: JSON.stringify({ root: buildNode('root', {}, ...nodes) }),
});

test('a plain-text body is not parsed as HTML', async () => {
    const { body } = await importNote({ noteType: 'plain-text', text: '<p>Literal</p>' });
    assert.equal(body, '<p>Literal</p>');
});

test('an HTML body is converted to text', async () => {
    const { body } = await importNote({ noteType: 'rich-text', text: '<p>One &amp; two</p><p>Three</p>' });
    assert.equal(body, 'One & two\n\nThree');
});

test('a Lexical paragraph keeps its spacing and link URLs', async () => {
    const link = buildNode('link', { url: 'https://example.com/a' }, buildTextNode('page'));
    const paragraph = buildNode('paragraph', {}, buildTextNode('See  <this> '), link);
    const { body } = await importNote(buildLexicalContent(paragraph));
    assert.equal(body, 'See  <this> page (https://example.com/a)');
});

test('a Lexical list keeps its checkboxes, numbers and nesting', async () => {
    const numberedItem = buildNode('listitem', {}, buildTextNode('Third'));
    const nestedList = buildNode('list', { listType: 'number', start: 3 }, numberedItem);
    const checkedItem = buildNode('listitem', { checked: true }, buildTextNode('Done'));
    const list = buildNode('list', { listType: 'check' }, checkedItem, buildNode('listitem', {}, nestedList));
    assert.equal((await importNote(buildLexicalContent(list))).body, '[x] Done\n  3. Third');
});

test('an attached file is named in the note', async () => {
    const file = buildStandardNotesItem('SN|File', 'file', { name: 'scan.pdf' });
    const { body } = await importNote(buildLexicalContent(buildNode('snfile', { fileUuid: 'file' })), file);
    assert.equal(body, '[Not imported: scan.pdf (missing from the export)]');
});

test('a nested tag is written with its full path', async () => {
    const references = [{ uuid: 'home', reference_type: 'TagToParentTag' }, { uuid: 'note' }];
    const parentTag = buildStandardNotesItem('Tag', 'home', { title: 'Home' });
    const childTag = buildStandardNotesItem('Tag', 'bills', { title: 'Bills', references });
    assert.equal((await importNote({}, parentTag, childTag)).body, 'Tags: Home/Bills');
});

test('client_updated_at takes precedence over the server time', async () => {
    const appData = { 'org.standardnotes.sn': { client_updated_at: '2021-01-01T00:00:00.000Z' } };
    assert.equal((await importNote({ appData })).editedAt, Date.UTC(2021, 0));
});

test('a protected note is locked', async () => {
    const device = await openDevice();
    await setPasscode(device.vault);
    const { notes } = await importFiles(buildFiles({ protected: true }), { device });
    assert.equal(notes[0].hasLock, true);
});

test('items that are not notes are ignored', async () => {
    const preferences = buildStandardNotesItem('SN|UserPreferences', 'preferences', { references: [] });
    assert.deepEqual((await importFiles(buildFiles({}, preferences))).paths, ['A']);
});

test('the copies in the Items directory are ignored', async () => {
    const zip = buildZip({ ...buildFiles({}), 'Items/Note/A-1.txt': 'copy' });
    assert.deepEqual((await importFiles({ 'backup.zip': zip })).paths, ['A']);
});

test('a backup is recognized in a .txt file with any name', async () => {
    const { paths } = await importFiles({ 'renamed.TXT': buildFiles({})[STANDARD_NOTES_FILE_NAME] });
    assert.deepEqual(paths, ['A']);
});

test('an invalid Lexical body is kept verbatim with a warning', async () => {
    const { notes, report } = await importFiles(buildFiles({ noteType: 'super', text: '{"root":' }));
    assert.equal(notes[0].body, '{"root":');
    assert.match(report.details[0].warnings[0], /could not be read/);
});
