import { SyncFailure } from './sync_failure.js';
import { fromWire, toTime, toWire } from './wire.js';

const MOST_FRUITLESS_PASSES = 10;

// Sends the queue. A write that the server finds stale is merged with its copy, and goes again in the next pass.
export function createPusher({ replica, client, onProgress }) {
    // By id: records that the server won't take, held back until they change.
    const rejections = new Map();
    let fruitlessPasses = 0;
    let sentCount = 0;

    const isHeldBack = (row) => rejections.get(row.id)?.pending === row.pending;

    function send(outgoing) {
        const record = toWire(outgoing);
        return outgoing.deleted ? client.remove(record.type, record.id, record) : client.push(record);
    }

    async function sendSlice(ids, pass) {
        const outgoing = await replica.readOutgoing(ids);
        // Sent without its bytes, a photo would look complete to the device that has them.
        const isForAnother = ({ bytes, base }) => bytes === null && base === 0;
        const answers = await Promise.allSettled(
            outgoing.map((sent) => (isForAnother(sent) ? {} : send(sent))),
        );
        const [receipts, current, absent] = [[], [], []];
        answers.forEach(({ value, reason }, at) => {
            const sent = outgoing[at];
            if (reason?.kind === 'rejected')
                rejections.set(sent.id, { pending: sent.pending, message: reason.message });
            else if (reason) pass.failure ??= reason;
            else if (!value.stale)
                receipts.push({ sent, changedAt: toTime(value.changedAt), after: toTime(value.after) });
            else if (value.current) current.push(fromWire(value.current));
            else absent.push(sent.id);
        });
        await replica.acknowledge(receipts.sort((one, other) => one.changedAt - other.changedAt));
        if (current.length > 0) await replica.takeIn(current);
        await replica.markAbsent(absent);
        if (receipts.length > 0) fruitlessPasses = 0;
        pass.isBehind ||= current.length + absent.length > 0 || receipts.at(-1)?.changedAt > replica.cursor();
        sentCount += receipts.length;
        if (receipts.length > 0)
            onProgress({ direction: 'up', done: sentCount, total: sentCount + replica.unsentCount() });
    }

    // Gives true if it learnt that the server holds changes from elsewhere.
    async function push(signal) {
        const pass = { failure: null, isBehind: false };
        for (const ids of replica.outgoingSlices(isHeldBack)) {
            if (signal.aborted) throw new SyncFailure('aborted', 'Sync was stopped.');
            await sendSlice(ids, pass);
            if (pass.failure) throw pass.failure;
        }
        if (!hasWork()) sentCount = fruitlessPasses = 0;
        else if (++fruitlessPasses > MOST_FRUITLESS_PASSES) {
            fruitlessPasses = 0;
            throw new SyncFailure('refused', 'The server keeps turning changes away.');
        }
        return pass.isBehind;
    }

    const hasWork = () => replica.hasOutgoing(isHeldBack);

    return {
        push,
        hasWork,
        retryRejected: () => rejections.clear(),
        rejected: () =>
            [...rejections]
                .filter(([id]) => replica.rows().has(id) && isHeldBack(replica.rows().get(id)))
                .map(([id, { message }]) => ({ id, message })),
    };
}
