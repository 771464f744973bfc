import { setTimeout } from 'node:timers/promises';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { createHttpClient } from '../../sync/http_client.js';

const TABLES = ['spaces', 'records', 'photos'];

// Small pages, so that pulls are often cut off half way.
export function memoryServer(random) {
    let time = Date.UTC(2027, 0, 1);
    const now = () => time;
    const server = createMemoryServer({ now, pageSize: 1 + random.below(12) });
    return { ...server, now, passTime: (ms) => (time += ms) };
}

export function realServer({ address, database }) {
    let copies = 0;
    return {
        now: Date.now,
        connect: ({ token }) => createHttpClient({ address, token }),
        async snapshot() {
            const copy = `copy_${copies++}`;
            await database.query(
                TABLES.map((table) => `CREATE TABLE ${copy}_${table} AS TABLE ${table};`).join(''),
            );
            return copy;
        },
        async restore(copy) {
            // No real restore is done within the few milliseconds by which a burst of writes runs ahead.
            const [{ latest }] = await database.query('SELECT max(last_changed_at) AS latest FROM spaces');
            await setTimeout(Math.max(0, latest - Date.now() + 2));
            const refill = (table) => (copy ? `INSERT INTO ${table} TABLE ${copy}_${table};` : '');
            await database.query(TABLES.map((table) => `DELETE FROM ${table}; ${refill(table)}`).join(''));
        },
    };
}
