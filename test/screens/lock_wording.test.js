import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatWait } from '../../pages/lock/format_wait.js';
import { describeTimeLeft } from '../../pages/recently_deleted/time_left.js';
import { describeErasing } from '../../pages/settings/erase_wording.js';

test('a wait is told in its two largest units', () => {
    assert.deepEqual([1, 30, 60, 119, 7680].map(formatWait), [
        '1 s',
        '30 s',
        '60 s',
        '1 min 59 s',
        '2 h 8 min',
    ]);
});

test('the days left stay within the thirty, whatever the clocks say', () => {
    const after = (days) => describeTimeLeft(0, days * 86_400_000);
    assert.deepEqual([-400, 0, 0.9, 29.5, 31].map(after), [
        '30 days left',
        '30 days left',
        '30 days left',
        '1 day left',
        'Going soon',
    ]);
});

test('deleting all data says when this device holds the only copy, or unsent changes', () => {
    const counts = { folders: 1, notes: 2, lists: 0 };
    const words = (sync) => describeErasing('device', counts, sync).join(' ');
    assert.match(words({ mode: 'off' }), /1 folder and 2 notes.*only copy/);
    assert.match(words({ mode: 'on', lastSyncAt: null, waiting: 3 }), /only copy/);
    assert.match(words({ mode: 'on', lastSyncAt: 1, waiting: 3 }), /3 changes not yet synced will be lost/);
    assert.doesNotMatch(words({ mode: 'on', lastSyncAt: 1, waiting: 0 }), /lost|only copy/);
});
