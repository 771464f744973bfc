// Serves calls that arrive together with one trip to the database. A lone call leaves at once; the
// busier the server, the larger the groups, and the less each call costs.
// `work` takes a group of jobs and gives a result for each. At most `lanes` groups run at a time, and
// a group stops growing once the `weigh` of its jobs adds up to 1.
export function grouped(work, { lanes, weigh }) {
    const queue = [];
    let running = 0;
    let isScheduled = false;

    function schedule() {
        if (isScheduled || running === lanes || !queue.length) return;
        isScheduled = true;
        setImmediate(runGroup);
    }

    function takeGroup() {
        let length = 0;
        for (let weight = 0; weight < 1 && length < queue.length; length++) {
            weight += weigh(queue[length].job);
        }
        return queue.splice(0, length);
    }

    async function runGroup() {
        const group = takeGroup();
        isScheduled = false;
        running++;
        schedule();
        try {
            const results = await work(group.map(({ job }) => job));
            group.forEach(({ resolve }, index) => resolve(results[index]));
        } catch (error) {
            group.forEach(({ reject }) => reject(error));
        }
        running--;
        schedule();
    }

    return (job) =>
        new Promise((resolve, reject) => {
            queue.push({ job, resolve, reject });
            schedule();
        });
}
