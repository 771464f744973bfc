import { SPACE_FULL } from '../http_error.js';
import { readRecords } from '../store/reads.js';
import { createWriter } from '../store/writes.js';
import { showRecord, toIso } from './answers.js';
import { readBatch, readSingleWrite } from './requests.js';

const STALE = 'The record has changed since this write was made.';

function showOutcome({ changedAt, after, ignored, full, stale, exists }, takeCurrent) {
    if (full) return { status: 403, message: SPACE_FULL };
    if (stale) return { status: 412, message: STALE, current: exists ? takeCurrent() : null };
    if (ignored) return { status: 200, changedAt: toIso(changedAt), ignored };
    return { status: 200, changedAt: toIso(changedAt), after: toIso(after) };
}

export async function serveRecords(app, { settings, database, wakeups, changeSpace }) {
    const write = createWriter(database, settings);

    async function apply(request, writes) {
        const { space } = request;
        const { outcomes } = await changeSpace(request, () => write({ space, writes }));
        if (outcomes.some(({ after }) => after !== undefined)) wakeups.announce(space);

        const staleIds = writes.filter((_, index) => outcomes[index].exists).map(({ id }) => id);
        const found = staleIds.length ? await readRecords(database, space, staleIds) : [];
        const currents = new Map(found.map((record) => [record.id, showRecord(record)]));
        // Each shows once, or a batch that repeats an id could ask for an answer of any size.
        function takeCurrent(id) {
            const current = currents.get(id);
            currents.delete(id);
            return current;
        }
        return outcomes.map((outcome, index) => showOutcome(outcome, () => takeCurrent(writes[index].id)));
    }

    app.route({
        method: ['PUT', 'DELETE'],
        url: '/records/:type/:id',
        async handler(request, reply) {
            const [{ status, ...answer }] = await apply(request, [readSingleWrite(request)]);
            reply.code(status);
            return answer;
        },
    });

    app.post('/records', async (request) => {
        const batch = readBatch(request);
        const valid = batch.filter((entry) => !(entry instanceof Error));
        const applied = (await apply(request, valid)).values();
        const resultOf = (entry) =>
            entry instanceof Error
                ? { status: entry.statusCode, message: entry.message }
                : applied.next().value;
        return { results: batch.map(resultOf) };
    });
}
