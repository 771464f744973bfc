import { randomUUID } from 'node:crypto';

const CHANNEL = 'foldaway_changes';
const GATHER_MS = 10;
// A notification holds less than 8,000 bytes.
const SPACES_PER_NOTICE = 150;

// Wakes the devices that wait on a space, in this process and in the others on the database.
// A wake-up only means "read again", and each wait reads again when its time is up, so one that is
// lost with a process or a connection delays a change and never hides it.
export function startWakeups(database) {
    const sender = randomUUID();
    const waits = new Map();
    const untold = new Set();
    let gathering = null;
    let isStopping = false;

    const wake = (space) => waits.get(space)?.forEach((end) => end());
    const wakeAll = () => [...waits.keys()].forEach(wake);

    const stopListening = database.listen(CHANNEL, {
        onListening: wakeAll,
        onNotice(payload) {
            const [from, ...spaces] = payload.split(' ');
            if (from !== sender) spaces.forEach(wake);
        },
    });

    // Apart from the writes, because NOTIFY takes a lock that makes all commits go one at a time.
    async function tellOthers() {
        clearTimeout(gathering);
        gathering = null;
        const spaces = [...untold];
        untold.clear();
        const payloads = [];
        while (spaces.length) payloads.push([sender, ...spaces.splice(0, SPACES_PER_NOTICE)].join(' '));
        await database.notify(CHANNEL, payloads);
    }

    return {
        // Call after the commit.
        announce(space) {
            wake(space);
            untold.add(space);
            gathering ??= setTimeout(tellOthers, GATHER_MS);
        },

        // `ended` resolves at the space's next change, after `ms`, or at `end()`.
        beginWait(space, ms) {
            let resolve;
            const ended = new Promise((given) => (resolve = given));
            const timer = setTimeout(end, ms);
            if (!waits.has(space)) waits.set(space, new Set());
            const others = waits.get(space).add(end);
            function end() {
                if (!others.delete(end)) return;
                if (!others.size) waits.delete(space);
                clearTimeout(timer);
                resolve();
            }
            return { ended, end };
        },

        count: () => [...waits.values()].reduce((sum, { size }) => sum + size, 0),
        isStopping: () => isStopping,

        endAllWaits() {
            isStopping = true;
            wakeAll();
        },

        async stop() {
            if (untold.size) await tellOthers();
            await stopListening();
        },
    };
}
