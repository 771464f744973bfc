import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createHttpClient } from '../../sync/http_client.js';
import { createSync } from '../../sync/sync.js';
import { openBackup } from '../../transfer/backup/backup.js';
import { phraseToKey } from '../../vault/keys/recovery_phrase.js';
import { deriveKeys } from '../../vault/keys/vault_keys.js';
import { createTestDatabase } from '../support/database.js';
import { createNodeParts } from '../support/node_parts.js';
import { startServerOn } from '../support/server.js';
import { openTestVault } from '../support/vaults.js';
import { startDevice } from './fixture_device.js';
import { dumpLibrary } from './library_dump.js';

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'fixtures');

for (const version of readdirSync(FIXTURES_DIRECTORY)) {
    const readFixture = (fileName) => readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName));
    const expected = JSON.parse(readFixture('expected.json'));

    // On the real clock, the fixture's deleted note would be purged after 30 days.
    const freezeClock = ({ mock }) => mock.timers.enable({ apis: ['Date'], now: expected.savedAt + 60_000 });

    async function unlockLocalStore(context) {
        freezeClock(context);
        const { session } = await startDevice({ snapshot: JSON.parse(readFixture('local_store.json')) });
        context.after(session.close);
        assert.equal(session.getState().phase, 'locked');
        await session.appLock.unlock(expected.passcode);
        return { session, vault: session.getState().vault };
    }

    test(`the ${version} local store opens with its whole library`, async (context) => {
        const { vault } = await unlockLocalStore(context);
        assert.deepEqual(await dumpLibrary(vault), expected.library);
    });

    test(`the ${version} local store keeps its history`, async (context) => {
        const { vault } = await unlockLocalStore(context);
        assert.deepEqual(await vault.versions(expected.history.noteId), expected.history.versions);
    });

    test(`the ${version} local store keeps its settings`, async (context) => {
        const { session } = await unlockLocalStore(context);
        assert.deepEqual(session.settings.get(), expected.settings);
    });

    test(`the search signatures of the ${version} local store still match`, async (context) => {
        const { vault } = await unlockLocalStore(context);
        const { results } = await vault.search('STRASSE كتاب');
        assert.deepEqual(results, [{ id: expected.history.noteId, inTitle: false }]);
    });

    test(`the ${version} server database syncs its whole library to a new device`, async (context) => {
        const database = await createTestDatabase();
        await database.query(readFixture('server_database.sql').toString());
        const server = await startServerOn(database);
        context.after(() => server.close().finally(database.drop));
        freezeClock(context);

        const keys = await deriveKeys(createNodeParts(), await phraseToKey(expected.recoveryPhrase));
        const { vault } = await openTestVault({ keys });
        await createSync({
            vault,
            client: createHttpClient({ address: server.address, token: keys.token }),
        }).now();
        assert.deepEqual(await dumpLibrary(vault), expected.library);
    });

    test(`the ${version} backup restores its whole library`, async () => {
        const bytes = readFixture('backup.foldaway');
        const file = {
            size: bytes.length,
            read: async (offset, length) => bytes.subarray(offset, offset + length),
        };
        const { vault, parts } = await openTestVault();
        const backup = await openBackup(parts, file, expected.backupPassphrase);
        await backup.restoreInto(vault);
        assert.deepEqual(await dumpLibrary(vault), expected.library);
    });
}
