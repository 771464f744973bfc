import pg from 'pg';
import { loadEnvFile } from '../server/settings.js';
import { describeFailure, withRole } from '../server/store/database.js';

// Debian's PostgreSQL knows a local user by its socket, and most others by loopback.
const LOCAL_SERVER = ['postgres://127.0.0.1/postgres', 'postgres:///postgres?host=/var/run/postgresql'];

const START_IT = 'Start PostgreSQL, or copy .env.example to .env and give its address as DATABASE_URL.';
const SIGN_IN = `Copy .env.example to .env, and give DATABASE_URL a role that may create databases, with its password.
To make such a role: sudo -u postgres createuser --createdb --pwprompt foldaway`;

const withDatabase = (url, name) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

function explain(failures) {
    const refusal = failures.findLast(
        (error) => error instanceof pg.DatabaseError || /password/.test(error.message),
    );
    const cause = refusal ?? failures[0];
    const problem = refusal ? 'PostgreSQL refused' : "PostgreSQL can't be reached";
    return new Error(`${problem}: ${describeFailure(cause)}\n${refusal ? SIGN_IN : START_IT}`);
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

// Runs `work(url)` on DATABASE_URL's server, or else on the local one. A failure's message is its fix.
async function onServer(work) {
    loadEnvFile();
    const failures = [];
    const given = process.env.DATABASE_URL;
    // The database that the setting names need not exist yet.
    for (const url of given ? [given, withDatabase(given, 'postgres')] : LOCAL_SERVER) {
        try {
            return await work(withRole(url));
        } catch (error) {
            failures.push(error);
        }
    }
    throw explain(failures);
}

// Makes the database unless it is there already, and gives its address.
export const ensureDatabase = (name) =>
    onServer(async (url) => {
        const found = await runSql(url, 'SELECT FROM pg_database WHERE datname = $1', [name]);
        if (!found.length)
            await runSql(url, `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0`);
        return withDatabase(url, name);
    });

export const dropDatabase = (name) =>
    onServer((url) => runSql(url, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`));
