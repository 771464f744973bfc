import pg from 'pg';
import { phraseToKey } from '../../vault/keys/recovery_phrase.js';
import { createFolder, field, press, text, writeNote } from './support/actions.js';
import { dumpStorage } from './support/browser_storage.js';
import { expect, test } from './support/fixtures.js';
import { getSyncStatus, turnOnSync } from './support/linking.js';

const PLAINTEXT = {
    folder: 'Quokkafolder',
    title: 'Quokkatitle',
    body: 'Quokkabodytext',
    list: 'Quokkalistname',
    item: 'Quokkatodoitem',
    query: 'Quokkasearchterm',
};

// Base64 output depends on a value's offset modulo 3, and its last group on the bytes that follow.
function listByteEncodings(bytes) {
    const encodings = [bytes.toString('latin1'), bytes.toString('hex')];
    for (const offset of [0, 1, 2]) {
        encodings.push(bytes.subarray(offset).toString('base64').slice(0, -4));
        encodings.push(bytes.subarray(offset).toString('base64url').slice(0, -4));
    }
    return encodings;
}

// Includes the lower-case form, which is what a search index would hold.
const listWordEncodings = (word) =>
    [word, word.toLowerCase()].flatMap((variant) => [
        ...listByteEncodings(Buffer.from(variant, 'utf8')),
        ...listByteEncodings(Buffer.from(variant, 'utf16le')),
    ]);

const serializeRequest = (request) =>
    [request.url(), JSON.stringify(request.headers()), request.postDataBuffer()?.toString('latin1')].join(
        '\n',
    );

async function dumpDatabase(connectionString) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    const tables = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const tableDumps = [];
    for (const { tablename } of tables.rows) {
        const { rows } = await client.query(
            `SELECT t::text AS line FROM ${pg.escapeIdentifier(tablename)} t`,
        );
        tableDumps.push(rows.map(({ line }) => line).join('\n'));
    }
    await client.end();
    return tableDumps.join('\n');
}

// Enters every PLAINTEXT value, and returns the note's id.
async function enterPlaintext(page) {
    await press(page, 'Library');
    await createFolder(page, PLAINTEXT.folder);
    await writeNote(page, PLAINTEXT.title, PLAINTEXT.body);
    const noteId = page.url().split('/').at(-1);
    await press(page, 'Back', 'New', 'New to-do list');
    await field(page, 'Title').fill(PLAINTEXT.list);
    await field(page, 'Add an item').fill(PLAINTEXT.item);
    await page.keyboard.press('Enter');
    await press(page, 'Back', 'Search');
    await field(page, 'Search notes').fill(PLAINTEXT.item);
    await expect(text(page, '1 result')).toBeVisible();
    await field(page, 'Search notes').fill(PLAINTEXT.query);
    await expect(text(page, 'Nothing found')).toBeVisible();
    return noteId;
}

test('neither plaintext nor the vault key is in browser storage, in requests or in the database', async ({
    openDevice,
    services,
}) => {
    const requests = [];
    const recordRequests = (page) => page.context().on('request', (request) => requests.push(request));
    const page = await openDevice({ production: true, beforeOpen: recordRequests });
    const vaultKey = await phraseToKey(await turnOnSync(page));

    const noteId = await enterPlaintext(page);
    await press(page, 'Settings');
    await expect(getSyncStatus(page)).toHaveText(/Up to dateLast synced/);

    const dumps = {
        storage: await dumpStorage(page),
        requests: requests.map(serializeRequest).join('\n'),
        database: await dumpDatabase(services.databaseUrl),
    };
    const secrets = [
        ...Object.values(PLAINTEXT).flatMap(listWordEncodings),
        ...listByteEncodings(Buffer.from(vaultKey)),
        'CryptoKey(extractable: true)',
    ];
    for (const [source, dump] of Object.entries(dumps)) {
        expect(dump.includes(noteId), `the ${source} dump contains noteId`).toBe(true);
        const leakedSecrets = secrets.filter((secret) => dump.includes(secret));
        expect(leakedSecrets, `secrets in the ${source} dump`).toEqual([]);
    }
});
