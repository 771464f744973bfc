const PATIENCE_MS = 20;
const MOST_AT_ONCE = 4;

// Serves calls that arrive together with one trip to the database. A lone call leaves at once; the
// busier the server, the larger the groups, and the less each call costs.
// `work` takes a group of jobs and gives a result for each. A group stops growing once the `weigh` of
// its jobs adds up to 1. Groups take turns, but a slow one holds up the next only briefly.
export function grouped(work, weigh) {
    const queue = [];
    let running = 0;
    let isTurnTaken = false;

    function schedule() {
        if (isTurnTaken || running === MOST_AT_ONCE || !queue.length) return;
        isTurnTaken = true;
        setImmediate(takeTurn);
    }

    function takeGroup() {
        let length = 0;
        for (let weight = 0; weight < 1 && length < queue.length; length++) {
            weight += weigh(queue[length].job);
        }
        return queue.splice(0, length);
    }

    async function run(group) {
        running++;
        try {
            const results = await work(group.map(({ job }) => job));
            group.forEach(({ resolve }, index) => resolve(results[index]));
        } catch (error) {
            group.forEach(({ reject }) => reject(error));
        }
        running--;
        schedule();
    }

    async function takeTurn() {
        let timer;
        const tooSlow = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
        await Promise.race([run(takeGroup()), tooSlow]);
        clearTimeout(timer);
        isTurnTaken = false;
        schedule();
    }

    return (job) =>
        new Promise((resolve, reject) => {
            queue.push({ job, resolve, reject });
            schedule();
        });
}
