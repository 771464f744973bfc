import { trackMissingPhotos } from './missing_photos.js';
import { trackSummary } from './summary.js';
import { SyncFailure } from './sync_failure.js';
import { fromWire, toIso, toTime } from './wire.js';

const WAIT_SECONDS = 12;

// Takes in the server's changes, and notices when the server no longer holds what it had acknowledged.
export function createPuller({ replica, client, onProgress }) {
    const expectedSummary = trackSummary(replica);
    const missingPhotos = trackMissingPhotos(replica);
    const soughtAgain = new Set();
    let takenCount = 0;
    let serverNow = 0;

    async function pullPage(options) {
        const since = replica.cursor();
        const page = await client.pull(toIso(since), options);
        if (page.more && toTime(page.until) <= since)
            throw new SyncFailure('refused', 'The server repeats itself.');
        takenCount += page.records.length;
        if (page.records.length > 0) onProgress(page.more ? { direction: 'down', done: takenCount } : null);
        const position = { since, until: toTime(page.until), more: Boolean(page.more) };
        const isTaken = await replica.takeIn(page.records.map(fromWire), position);
        serverNow = toTime(page.now);
        return isTaken ? page : { ...page, more: true };
    }

    // Gives whether the server then holds just what this device believes.
    async function pullToEnd(signal, firstPage, heard) {
        for (let page = firstPage ?? (await pullPage({ signal })); ; page = await pullPage({ signal })) {
            for (const { id } of heard ? page.records : []) heard.add(id);
            if (!page.more) return page.summary === expectedSummary();
        }
    }

    async function pullEverything(signal) {
        for (const id of replica.damaged) soughtAgain.add(id);
        const heard = new Set();
        await replica.rewind();
        if (await pullToEnd(signal, null, heard)) return;
        const sent = [...replica.rows().values()].filter((row) => row.base).map((row) => row.id);
        await replica.markAbsent(
            [...sent, ...Object.keys(replica.unreadable())].filter((id) => !heard.has(id)),
        );
        if (!(await pullToEnd(signal)))
            throw new SyncFailure('refused', "The server's records don't add up.");
    }

    const hasNewDamage = () => [...replica.damaged].some((id) => !soughtAgain.has(id));

    async function pull(signal, firstPage) {
        // Another window's push can make one look disagree, so a second is taken before pulling everything.
        const agrees = (await pullToEnd(signal, firstPage)) || (await pullToEnd(signal));
        if (!agrees || hasNewDamage()) await pullEverything(signal);
        takenCount = 0;
    }

    return {
        pull,
        hasNewDamage,
        serverNow: () => serverNow,
        waitForPage: (signal) => pullPage({ wait: WAIT_SECONDS, signal }),
        retryPhotos: missingPhotos.retryUnavailable,
        // A few at a time, so that text never waits long. Gives false once none is left.
        async pullPhotos(signal) {
            const ids = await missingPhotos.next();
            if (ids.length === 0) return false;
            onProgress(null);
            const page = await pullPage({ signal, photos: ids });
            await missingPhotos.takeIn(ids, page.photos);
            await pull(signal, page);
            return true;
        },
    };
}
