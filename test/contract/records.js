import { randomBytes, randomUUID } from 'node:crypto';
import { EMPTY_SUMMARY, updateSummary } from '../../sync/summary.js';

export const MB = 1024 * 1024;
export const newCipher = (size = 40) => randomBytes(size).toString('base64');

export const newRecord = (fields) => ({
    id: randomUUID(),
    type: 'note',
    parentId: null,
    updatedAt: '2026-03-01T12:00:00.000Z',
    cipher: newCipher(),
    base: null,
    ...fields,
});

export const newPhoto = (size = 300) =>
    newRecord({ type: 'photo', bytes: new Uint8Array(randomBytes(size)) });

export const newRecords = (length, size) =>
    Array.from({ length }, () => newRecord({ cipher: newCipher(size) }));

export const pushAll = (client, records) => Promise.all(records.map((record) => client.push(record)));

export const idsOf = (records) => records.map(({ id }) => id);

export const summaryOf = (records) =>
    records.reduce(
        (sum, { id, changedAt }) => updateSummary(sum, id, 0, Date.parse(changedAt)),
        EMPTY_SUMMARY,
    );

export async function pullPages(client, since = null) {
    const page = await client.pull(since);
    return page.more ? [page, ...(await pullPages(client, page.until))] : [page];
}

export const pullAll = async (client) => (await pullPages(client)).flatMap(({ records }) => records);

// Shorter than the longest wait, so a wait that runs its full time fails the test.
export const BEFORE_WAIT_ENDS = { timeout: 11_500 };

export const failureKinds = async (calls) =>
    (await Promise.allSettled(calls)).map(({ reason }) => reason?.kind);
