import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate } from '../../components/format_date.js';
import { describeContents, describeCounts, nameItems } from '../../pages/library/item_wording.js';

test('a date shows the time today, then Yesterday, and its year only when that is another', () => {
    const now = new Date(2027, 0, 1, 0, 30);
    assert.match(formatDate(new Date(2027, 0, 1, 0, 5), now), /05/);
    assert.equal(formatDate(new Date(2026, 11, 31, 23, 59), now), 'Yesterday');
    assert.match(formatDate(new Date(2026, 11, 30), now), /2026/);
    assert.doesNotMatch(formatDate(new Date(2027, 0, 2), new Date(2027, 5, 1)), /2027/);
});

test('counts leave out what there is none of', () => {
    assert.equal(
        describeCounts({ folders: 2, notes: 1200, lists: 1 }),
        '2 folders, 1,200 notes and 1 to-do list',
    );
    assert.equal(describeCounts({ folders: 0, notes: 1, lists: 0 }), '1 note');
    assert.equal(describeCounts({ folders: 0, notes: 0, lists: 0 }), undefined);
});

test('a dialog never names a protected item', () => {
    assert.equal(nameItems([{ type: 'note', title: 'Groceries' }]), '“Groceries”');
    assert.equal(nameItems([{ type: 'note', title: 'PIN 4711', isProtected: true }]), 'this note');
});

test('a row says what its item holds', () => {
    assert.equal(describeContents({ type: 'folder', count: 1 }), '1 item');
    assert.equal(describeContents({ type: 'list', count: 5, doneCount: 2 }), '2 of 5 done');
    assert.equal(describeContents({ type: 'note', preview: '', hasPhoto: true }), 'Photo');
    assert.equal(describeContents({ type: 'folder', isLocked: true }), 'Locked');
});
