// Usage: node test/formats/save_fixtures.js version_2
// Saves a local store, a server database and a backup in the current formats. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createHttpClient } from '../../sync/http_client.js';
import { createSync } from '../../sync/sync.js';
import { saveBackup } from '../../transfer/backup/backup.js';
import { phraseToKey } from '../../vault/keys/recovery_phrase.js';
import { deriveKeys } from '../../vault/keys/vault_keys.js';
import { startTestServer } from '../support/server.js';
import { createPhoto, openTestVault, saveBody } from '../support/vaults.js';
import { startDevice } from './fixture_device.js';
import { dumpLibrary } from './library_dump.js';

const PASSCODE = '135790';
const BACKUP_PASSPHRASE = 'fixture passphrase';

async function createItems(vault) {
    const folderId = await vault.createFolder(await vault.createFolder(null, 'Travel'), 'Łódź 東京');
    const noteId = await vault.createNote(folderId, {
        title: 'Plan',
        body: 'A first draft that a later edit replaces',
    });
    await saveBody(vault, noteId, 'Straße ❤️\nكِتاب');
    await vault.setPhoto(noteId, createPhoto('photo bytes'));
    await vault.setFavorite([noteId, folderId], true);
    await vault.createNote(null, { body: 'No title\nSecond line' });

    const itemIds = await vault.addItems(await vault.defaultList(), ['Milk', 'Eggs', 'Rice']);
    await vault.setDone([itemIds[1]], true);
    await vault.moveItem(itemIds[2], itemIds[0]);

    await vault.remove([await vault.createNote(null, { title: 'Deleted', body: 'Restorable' })]);
    // The purge compacts everything above into packs; later writes stay in the log.
    await vault.deleteForever([await vault.createNote(null, { title: 'Purged' })]);
    return noteId;
}

async function createLockedFolder(vault, proof) {
    const folderId = await vault.createFolder(null, 'Private');
    await vault.lock(folderId);
    vault.unlock([folderId], proof);
    await vault.createNote(folderId, { title: 'Diary', body: 'Written under a lock' });
}

async function createConflict({ session, parts }, recoveryPhrase, address) {
    const { vault } = session.getState();
    const keys = await deriveKeys(parts, await phraseToKey(recoveryPhrase));
    const { vault: remote } = await openTestVault({ keys });
    const remoteSync = createSync({
        vault: remote,
        client: createHttpClient({ address, token: keys.token }),
    });
    const id = await vault.createNote(null, { title: 'Shared', body: 'Original' });
    await session.sync.now();
    await remoteSync.now();
    await saveBody(remote, id, 'Remote edit');
    await saveBody(vault, id, 'Local edit');
    await session.sync.now();
    await remoteSync.now();
    await session.sync.now();
}

const outputDirectory = path.join(import.meta.dirname, 'fixtures', process.argv[2]);
// Fails if the directory exists: the fixtures of a released version never change.
mkdirSync(outputDirectory);
const writeFixture = (fileName, data) => writeFileSync(path.join(outputDirectory, fileName), data);
const writeJsonFixture = (fileName, value) => writeFixture(fileName, `${JSON.stringify(value, null, 4)}\n`);

const server = await startTestServer();
const device = await startDevice({ serverAddress: server.address });
const { session } = device;
const { vault } = session.getState();

const proof = await session.passcode.set(PASSCODE);
await session.appLock.turnOn();
await session.settings.set({ themeColor: 'teal', appearance: 'dark' });
await session.linking.turnOn();
const { phrase: recoveryPhrase } = await session.linking.reveal(proof);
const versionedNoteId = await createItems(vault);
await createLockedFolder(vault, proof);
await createConflict(device, recoveryPhrase, server.address);

writeJsonFixture('expected.json', {
    savedAt: Date.now(),
    passcode: PASSCODE,
    backupPassphrase: BACKUP_PASSPHRASE,
    recoveryPhrase,
    settings: session.settings.get(),
    history: { noteId: versionedNoteId, versions: await vault.versions(versionedNoteId) },
    library: await dumpLibrary(vault),
});

const backupChunks = [];
await saveBackup(device.parts, vault, BACKUP_PASSPHRASE, (bytes) => backupChunks.push(bytes));
writeFixture('backup.foldaway', Buffer.concat(backupChunks));

await session.close();
writeJsonFixture('local_store.json', device.takeSnapshot());

const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', server.database.url], {
    encoding: 'utf8',
});
// Comments and psql's backslash commands are dropped, so that any client can run the file.
writeFixture('server_database.sql', dump.replace(/^(--.*|\\.*)?\n/gm, ''));
await server.close();
