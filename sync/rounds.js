import { createPuller } from './puller.js';
import { createPusher } from './pusher.js';

const PURGE_EVERY_MS = 3_600_000;
const CHECKED_AT_START = 200;

// What one bout of sync does, apart from when it runs. `onProgress` is called only after the server has answered.
export function createRounds({ vault, client, onProgress }) {
    const { replica } = vault;
    const pusher = createPusher({ replica, client, onProgress });
    const puller = createPuller({ replica, client, onProgress });
    let lastPurgeAt = 0;
    let hasChecked = false;

    // Reading a stretch of the store finds damage while the server still has a sound copy.
    async function checkSomeRecords() {
        hasChecked = true;
        const ids = [...replica.rows().keys()];
        const start = (puller.serverNow() % Math.ceil(ids.length / CHECKED_AT_START || 1)) * CHECKED_AT_START;
        await replica.check(ids.slice(start, start + CHECKED_AT_START));
    }

    async function push(signal) {
        try {
            if (await pusher.push(signal)) await puller.pull(signal);
        } catch (failure) {
            // A full space takes nothing, and still has changes to give.
            if (failure.kind === 'refused') await puller.pull(signal);
            throw failure;
        }
    }

    async function finishWork(signal) {
        if (puller.hasNewDamage()) await puller.pull(signal);
        if (puller.serverNow() - lastPurgeAt >= PURGE_EVERY_MS) {
            await vault.purgeExpired(puller.serverNow());
            lastPurgeAt = puller.serverNow();
        }
        do {
            while (pusher.hasWork()) await push(signal);
        } while (await puller.pullPhotos(signal));
    }

    return {
        async full(signal) {
            pusher.retryRejected();
            puller.retryPhotos();
            // With no cursor, much of the queue may be on the server already.
            if (replica.cursor()) await push(signal);
            await puller.pull(signal);
            if (!hasChecked) await checkSomeRecords();
            await finishWork(signal);
        },
        async afterWait(signal, page) {
            if (page) await puller.pull(signal, page);
            await finishWork(signal);
        },
        waitForPage: puller.waitForPage,
        hasWork: () => pusher.hasWork() || puller.hasNewDamage(),
        rejected: pusher.rejected,
    };
}
