import { spaceClosed } from '../http_error.js';
import { createReader } from '../store/reads.js';
import { showPage } from './answers.js';
import { readPull } from './requests.js';

export async function serveChanges(app, { database, wakeups }) {
    const read = createReader(database);

    app.get('/changes', async (request, reply) => {
        const { space } = request;
        const { since = null, wait: seconds } = readPull(request);
        const deadline = performance.now() + seconds * 1000;
        let wait;
        let hasHungUp = false;
        reply.raw.once('close', () => {
            hasHungUp = true;
            wait.end();
        });

        while (!hasHungUp) {
            const msLeft = wakeups.isStopping() ? 0 : Math.max(0, Math.ceil(deadline - performance.now()));
            // Begun before the read, so that a change between the two isn't missed.
            wait = wakeups.beginWait(space, msLeft);
            try {
                const page = await read({ space, since });
                if (page.closed) throw spaceClosed();
                if (page.last !== since || !msLeft) return showPage(page);
                await wait.ended;
            } finally {
                wait.end();
            }
        }
        reply.hijack();
    });
}
