import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ensureDatabase } from '../../dev/database.js';
import { createTestDatabase } from '../support/database.js';
import { createDatabaseProxy } from './database_proxy.js';

const database = await createTestDatabase();
after(database.drop);

async function startProxy(t) {
    const proxy = await createDatabaseProxy(database);
    t.after(proxy.close);
    return proxy;
}

function setDatabaseUrl(t, url) {
    const originalUrl = process.env.DATABASE_URL ?? '';
    process.env.DATABASE_URL = url;
    t.after(() => (process.env.DATABASE_URL = originalUrl));
}

test('an unreachable PostgreSQL is reported with its fix', async (t) => {
    const proxy = await startProxy(t);
    proxy.disconnect();
    setDatabaseUrl(t, proxy.url);
    await assert.rejects(ensureDatabase('unused'), /PostgreSQL is unreachable.*\.env\.example/s);
});

test('a rejected login is reported with its fix', async (t) => {
    const url = new URL((await startProxy(t)).url);
    url.username = 'foldaway_missing_role';
    setDatabaseUrl(t, url.href);
    await assert.rejects(ensureDatabase('unused'), /\.env\.example.*createuser/s);
});
