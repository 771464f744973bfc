import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyCaps, nameOfKey } from '../../components/key_table.js';

const press = (key, held = {}) => ({
    key,
    code: '',
    ctrlKey: false,
    metaKey: false,
    altKey: false,
    shiftKey: false,
    ...held,
});
const [MAC, PC] = [true, false];

test('Mod is Command on a Mac and Ctrl elsewhere', () => {
    assert.equal(nameOfKey(press('k', { metaKey: true }), true, MAC), 'commands');
    assert.equal(nameOfKey(press('k', { ctrlKey: true }), true, MAC), undefined);
    assert.equal(nameOfKey(press('k', { ctrlKey: true }), true, PC), 'commands');
    assert.deepEqual(
        [keyCaps('commands', MAC), keyCaps('commands', PC)],
        [
            ['⌘', 'K'],
            ['Ctrl', 'K'],
        ],
    );
});

test('letters typed with Option or AltGr are never taken for commands', () => {
    assert.equal(nameOfKey(press('ß', { code: 'KeyS', altKey: true }), true, MAC), undefined);
    assert.equal(nameOfKey(press('ń', { code: 'KeyN', altKey: true, ctrlKey: true }), true, PC), undefined);
    assert.equal(nameOfKey(press('Escape', { isComposing: true }), true, PC), undefined);
});

test('a key is known by its letter, or by its position where it types no Latin one', () => {
    assert.equal(nameOfKey(press('m', { code: 'Semicolon', altKey: true }), true, PC), 'move');
    assert.equal(nameOfKey(press('т', { code: 'KeyN', altKey: true }), true, PC), 'newNote');
    assert.equal(
        nameOfKey(press('Dead', { code: 'KeyN', altKey: true, ctrlKey: true }), true, MAC),
        'newNote',
    );
});

test('while typing, editing keys stay with the text', () => {
    for (const event of [
        press('Delete'),
        press('ArrowDown'),
        press('a', { ctrlKey: true }),
        press('Backspace', { ctrlKey: true }),
    ]) {
        assert.equal(nameOfKey(event, true, PC), undefined);
        assert.notEqual(nameOfKey(event, false, PC), undefined);
    }
    assert.equal(nameOfKey(press('z', { ctrlKey: true }), true, PC), 'undoTyping');
    assert.equal(nameOfKey(press('z', { ctrlKey: true }), false, PC), 'undo');
});

test('holding Delete down deletes once, while an arrow keeps moving', () => {
    assert.equal(nameOfKey(press('Delete', { repeat: true }), false, PC), undefined);
    assert.equal(nameOfKey(press('ArrowDown', { repeat: true }), false, PC), 'next');
});
