import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { HttpError, spaceClosed } from '../http_error.js';
import { createSpace, eraseSpace } from '../store/spaces.js';
import { serveChanges } from './changes.js';
import { servePhotos } from './photos.js';
import { serveRecords } from './records.js';
import { readSpace } from './requests.js';

const HEADERS = {
    // By this, a device tells our answers from those of a proxy or a captive portal.
    'Foldaway-Api': '1',
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
};

// Phones need no CORS and the web app is same-origin. Only the development build is cross-origin.
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const tooMany = (message, { ttlInSeconds }) =>
    new HttpError(429, message, { headers: { 'Retry-After': ttlInSeconds } });

export async function serveApi(app, { settings, database, wakeups }) {
    await app.register(cors, {
        origin: LOOPBACK_ORIGIN,
        methods: ['GET', 'PUT', 'POST', 'DELETE'],
        allowedHeaders: ['Authorization', 'Cache-Control', 'Content-Type', 'If-Match', 'If-None-Match'],
        exposedHeaders: 'Foldaway-Api, Retry-After',
        maxAge: 86_400,
        strictPreflight: false,
    });
    await app.register(rateLimit, { global: false });
    const countRequest = app.createRateLimit({ max: settings.requestsPerMinute, timeWindow: '1 minute' });
    const countNewSpace = app.createRateLimit({ max: settings.newSpacesPerHour, timeWindow: '1 hour' });

    app.decorateRequest('space', '');
    app.addHook('onRequest', async (request, reply) => {
        reply.headers(HEADERS);
        const rate = await countRequest(request);
        if (rate.isExceeded) throw tooMany('The server is getting too many requests from here.', rate);
        if (request.routeOptions.url !== '/health') request.space = readSpace(request);
    });

    async function admitSpace(request) {
        if (!settings.newSpacesPerHour) throw new HttpError(403, "This server doesn't take new users.");
        const rate = await countNewSpace(request);
        if (rate.isExceeded) throw tooMany('Sync was set up too many times from here. Try later.', rate);
        // A device's first requests may be concurrent, and only one of them creates the space.
        if (!(await createSpace(database, request.space))) await countNewSpace(request, { refund: true });
    }

    // Runs `change`. If `request.space` does not exist yet, creates it and retries.
    async function changeSpace(request, change) {
        let result = await change();
        if (result.absent) {
            await admitSpace(request);
            result = await changeSpace(request, change);
        }
        if (result.closed) throw spaceClosed();
        return result;
    }

    const context = { settings, database, wakeups, changeSpace };
    app.register(serveChanges, context).register(serveRecords, context).register(servePhotos, context);

    app.delete('/space', async (request, reply) => {
        await changeSpace(request, () => eraseSpace(database, request.space));
        wakeups.announce(request.space);
        return reply.code(204).send();
    });

    app.get('/health', async () => {
        await database.query('SELECT');
        return { status: 'ok' };
    });
}
