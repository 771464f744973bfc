import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { reconcile } from '../../vault/records/conflicts.js';
import { mergeRecords } from '../../vault/records/merge.js';
import {
    emptyRecord,
    isDeleted,
    nextStamp,
    valueOf,
    withDeletion,
    withPurge,
    withValues,
} from '../../vault/records/record.js';

const NOTE_ID = '3c9d1f0e-8a57-4c1b-9d20-5b7e6f4a3c21';

const writeFields = (record, writer, time, values, guard) =>
    withValues(record, values, nextStamp(record, time, writer), guard);
const createMark = (record, writer, time) => ({
    stamp: nextStamp(record, time, writer),
    at: time,
    batch: writer,
});

const note = writeFields(emptyRecord(NOTE_ID, 'note'), 'a', 10, {
    title: 'Plan',
    body: 'first',
    parent: null,
});

function applyOperations(operations) {
    const replicas = [note, note, note];
    for (const [index, operation, time] of operations) {
        const record = replicas[index];
        const writer = 'xyz'[index];
        if (operation === 'merge') replicas[index] = reconcile(record, replicas[time % 3]).record;
        else if (operation === 'delete')
            replicas[index] = withDeletion(record, createMark(record, writer, time));
        else if (operation === 'purge') replicas[index] = withPurge(record, createMark(record, writer, time));
        else replicas[index] = writeFields(record, writer, time, { [operation]: `${writer}${time}` });
    }
    return replicas;
}

// Runs `assertion` on triples of record states that three devices can reach.
function checkProperty(assertion) {
    const operationName = fc.constantFrom('title', 'body', 'lock', 'delete', 'purge', 'merge');
    const operations = fc.array(fc.tuple(fc.nat(2), operationName, fc.nat(20)), { maxLength: 25 });
    fc.assert(fc.property(operations.map(applyOperations), assertion), { seed: 7, numRuns: 500 });
}

test('merging is commutative', () => {
    checkProperty(([a, b]) => assert.deepEqual(reconcile(a, b), reconcile(b, a)));
});

test('merging is associative', () => {
    checkProperty(([a, b, c]) =>
        assert.deepEqual(mergeRecords(mergeRecords(a, b), c), mergeRecords(a, mergeRecords(b, c))),
    );
});

test('merging is idempotent', () => {
    checkProperty(([a, b]) => assert.deepEqual(mergeRecords(mergeRecords(a, b), b), mergeRecords(a, b)));
});

test('a star on one device keeps the text typed on another', () => {
    const starred = writeFields(note, 'b', 99, { favorite: true });
    const { record, copies } = reconcile(starred, writeFields(note, 'c', 20, { body: 'second' }));
    assert.equal(valueOf(record, 'favorite'), true);
    assert.equal(valueOf(record, 'body'), 'second');
    assert.deepEqual(copies, []);
});

test('a later write wins even when its clock is behind', () => {
    const { record, copies } = reconcile(note, writeFields(note, 'b', 1, { body: 'second' }));
    assert.equal(valueOf(record, 'body'), 'second');
    assert.deepEqual(copies, []);
});

test('the losing body becomes a conflict copy that keeps its lock', () => {
    const loser = writeFields(note, 'b', 20, { body: 'local' }, ['passcode']);
    const { record, copies } = reconcile(loser, writeFields(note, 'c', 30, { body: 'remote' }));
    assert.equal(valueOf(record, 'body'), 'remote');
    assert.equal(copies.length, 1);
    assert.equal(valueOf(copies[0], 'title'), 'Plan (conflict)');
    assert.deepEqual(copies[0].fields.body, loser.fields.body);
});

test('a device that still holds the losing body recreates the same conflict copy', () => {
    const loser = writeFields(note, 'b', 20, { body: 'local' });
    const { record, copies } = reconcile(loser, writeFields(note, 'c', 30, { body: 'remote' }));
    assert.deepEqual(reconcile(loser, record).copies, copies);
});

test('two devices that type the same text make no conflict copy', () => {
    const { copies } = reconcile(
        writeFields(note, 'b', 20, { body: 'same' }),
        writeFields(note, 'c', 30, { body: 'same' }),
    );
    assert.deepEqual(copies, []);
});

test('a deletion wins over the writes that the deleter had seen', () => {
    const deleted = withDeletion(note, createMark(note, 'b', 99));
    assert.equal(isDeleted(mergeRecords(deleted, note)), true);
});

test('an edit that the deleter never saw undoes the deletion', () => {
    const deleted = withDeletion(note, createMark(note, 'b', 99));
    assert.equal(isDeleted(mergeRecords(deleted, writeFields(note, 'c', 20, { body: 'second' }))), false);
});

test('a concurrent star does not restore a purged note', () => {
    const purged = withPurge(note, createMark(note, 'b', 99));
    const { record } = reconcile(purged, writeFields(note, 'c', 20, { favorite: true }));
    assert.equal(isDeleted(record), true);
    assert.equal(valueOf(record, 'title'), null);
    assert.equal(valueOf(record, 'body'), null);
});

test('a concurrent body edit restores a purged note with its title', () => {
    const purged = withPurge(note, createMark(note, 'b', 99));
    const { record } = reconcile(purged, writeFields(note, 'c', 20, { body: 'second' }));
    assert.equal(isDeleted(record), false);
    assert.equal(valueOf(record, 'title'), 'Plan');
    assert.equal(valueOf(record, 'body'), 'second');
});

test('unknown fields and properties survive a write and a merge', () => {
    const extended = { ...writeFields(note, 'b', 20, { color: 'teal' }), reminder: { time: 5 } };
    const { record } = reconcile(writeFields(extended, 'c', 30, { body: 'second' }), note);
    assert.equal(valueOf(record, 'color'), 'teal');
    assert.deepEqual(record.reminder, { time: 5 });
});
