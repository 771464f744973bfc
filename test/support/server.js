import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { createTestDatabase } from './database.js';

// Many devices share the one loopback address here, so the rates for an address are lifted.
const DEFAULTS = { HOST: '127.0.0.1', PORT: 0, REQUESTS_PER_MINUTE: 1e9, NEW_SPACES_PER_HOUR: 1e9 };

export const newToken = () => randomBytes(32).toString('base64url');

// The real server, in this process. `variables` are its settings, named as in the environment.
export const startServerOn = (database, variables) =>
    startServer(readSettings({ ...DEFAULTS, LOG_LEVEL: 'error', DATABASE_URL: database.url, ...variables }));

// The same on a database of its own, which goes when the server is closed.
export async function startTestServer(variables) {
    const database = await createTestDatabase();
    try {
        const server = await startServerOn(database, variables);
        return { ...server, database, close: () => server.close().finally(database.drop) };
    } catch (error) {
        await database.drop();
        throw error;
    }
}

// The real server as a process of its own. `stop` gives its exit code.
export async function spawnServer(database, variables) {
    const env = { ...process.env, ...DEFAULTS, LOG_LEVEL: 'info', DATABASE_URL: database.url, ...variables };
    const child = spawn(process.execPath, [join(import.meta.dirname, '../../server/main.js')], { env });
    const exited = once(child, 'close').then(([code]) => code);
    let output = '';
    const address = await new Promise((resolve, reject) => {
        function take(chunk) {
            output += chunk;
            const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
            if (address) resolve(address);
        }
        child.stdout.on('data', take);
        child.stderr.on('data', take);
        exited.then((code) => reject(new Error(`The server exited with ${code}: ${output}`)));
    });
    function stop(signal = 'SIGTERM') {
        child.kill(signal);
        return exited;
    }
    return { address, output: () => output, stop };
}
