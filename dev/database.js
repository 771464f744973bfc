import pg from 'pg';
import { loadEnvFile } from '../server/settings.js';
import { describeFailure, withRole } from '../server/store/database.js';

// Debian's PostgreSQL knows a local user by its socket, and most others by loopback.
const LOCAL_SERVER = ['postgres://127.0.0.1/postgres', 'postgres:///postgres?host=/var/run/postgresql'];

const CONNECTION_HINT =
    'Start PostgreSQL, or copy .env.example to .env and give its address as DATABASE_URL.';
const AUTHENTICATION_HINT = `Copy .env.example to .env, and give DATABASE_URL a role that may create databases, with its password.
To make such a role: sudo -u postgres createuser --createdb --pwprompt foldaway`;

const withDatabase = (url, name) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const isPasswordMissing = (error) => /client password must be/.test(error.message);

function createSetupError(errors) {
    const serverError = errors.findLast((error) => error instanceof pg.DatabaseError);
    if (serverError) return new Error(`PostgreSQL refused: ${serverError.message}\n${AUTHENTICATION_HINT}`);
    if (errors.some(isPasswordMissing)) {
        return new Error(`PostgreSQL requires a password.\n${AUTHENTICATION_HINT}`);
    }
    return new Error(`PostgreSQL is unreachable: ${describeFailure(errors[0])}\n${CONNECTION_HINT}`);
}

export async function runSql(url, text, values) {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

// Calls `operation(url)` on the DATABASE_URL server, or by default the local one.
async function runOnServer(operation) {
    loadEnvFile();
    const errors = [];
    const configuredUrl = process.env.DATABASE_URL;
    // The database in `configuredUrl` may not exist yet.
    const urls = configuredUrl ? [configuredUrl, withDatabase(configuredUrl, 'postgres')] : LOCAL_SERVER;
    for (const url of urls) {
        try {
            return await operation(withRole(url));
        } catch (error) {
            errors.push(error);
        }
    }
    throw createSetupError(errors);
}

// Makes the database unless it is there already, and gives its address.
export const ensureDatabase = (name) =>
    runOnServer(async (url) => {
        const found = await runSql(url, 'SELECT FROM pg_database WHERE datname = $1', [name]);
        if (!found.length)
            await runSql(url, `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0`);
        return withDatabase(url, name);
    });

export const dropDatabase = (name) =>
    runOnServer((url) => runSql(url, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`));
