import Fastify, { LogController } from 'fastify';
import { serveApi } from './api/api.js';
import { HttpError } from './http_error.js';
import { MAX_REQUEST_SIZE } from './limits.js';
import { migrate, openDatabase } from './store/database.js';
import { sweepHourly } from './store/sweep.js';
import { startWakeups } from './wakeups.js';
import { serveWebApp } from './web_app.js';

const SILENCE_MS = 30_000;
const SLOWEST_UPLOAD_MS = 30 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

// The log names the route's pattern and never the request, which carries the token.
function answerError(error, request, reply) {
    const isExpected = error instanceof HttpError || error.statusCode < 500;
    if (!isExpected) request.log.error({ route: request.routeOptions.url }, error.stack);
    return reply
        .code(isExpected ? error.statusCode : 500)
        .headers(error.headers ?? {})
        .send({ message: isExpected ? error.message : 'Something went wrong on the server.' });
}

// Lets requests in flight finish, and hangs up each connection as it falls idle.
async function drain(app) {
    const idle = setInterval(() => app.server.closeIdleConnections(), 20);
    const grace = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(idle);
    clearTimeout(grace);
}

export async function startServer(settings) {
    const app = Fastify({
        logger: { level: settings.logLevel },
        logController: new LogController({ disableRequestLogging: true }),
        // Requests aren't logged, so they need no logger each.
        childLoggerFactory: (logger) => logger,
        bodyLimit: MAX_REQUEST_SIZE,
        connectionTimeout: SILENCE_MS,
        requestTimeout: SLOWEST_UPLOAD_MS,
        trustProxy: settings.trustedProxies,
        return503OnClosing: false,
        frameworkErrors: answerError,
    });
    await migrate(settings.databaseUrl, app.log);
    const database = openDatabase(settings, app.log);
    const wakeups = startWakeups(database);
    const stopSweeping = sweepHourly(database);

    let closing;
    async function close() {
        wakeups.endAllWaits();
        await Promise.all([drain(app), stopSweeping()]);
        await wakeups.stop();
        await database.close();
    }

    app.setErrorHandler(answerError);
    app.register(serveApi, { settings, database, wakeups });
    app.register(serveWebApp, { settings });
    try {
        const address = await app.listen({ host: settings.host, port: settings.port, backlog: 4096 });
        return { address, countWaiting: wakeups.count, close: () => (closing ??= close()) };
    } catch (error) {
        await close();
        throw error;
    }
}
