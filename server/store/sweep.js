import { sweepPhotos } from './photos.js';
import { emptyClosedSpace } from './spaces.js';

const HOUR_MS = 3_600_000;

const CHORES = [
    ['SELECT id AS space FROM spaces WHERE closed AND size > 0 LIMIT 1', emptyClosedSpace],
    ['SELECT space FROM photos WHERE sweep_at < now() LIMIT 1', sweepPhotos],
];

// Removes what interrupted work left behind. Several processes may sweep at once.
async function sweep(database, signal) {
    for (const [findDue, tidy] of CHORES) {
        while (!signal.aborted) {
            const [due] = await database.query(findDue);
            if (!due) break;
            await tidy(database, due.space);
        }
    }
}

export function sweepHourly(database) {
    const stop = new AbortController();
    let running;
    // The database has logged any failure, and the next hour tries again.
    const start = () => (running = sweep(database, stop.signal).catch(() => {}));
    const timer = setInterval(start, HOUR_MS);
    start();
    return async () => {
        clearInterval(timer);
        stop.abort();
        await running;
    };
}
