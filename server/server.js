import Fastify, { LogController } from 'fastify';
import { serveApi } from './api/api.js';
import { HttpError } from './http_error.js';
import { MAX_REQUEST_SIZE } from './limits.js';
import { migrate, openDatabase } from './store/database.js';
import { sweepHourly } from './store/sweep.js';
import { startWakeups } from './wakeups.js';
import { serveWebApp } from './web_app.js';

const IDLE_TIMEOUT_MS = 30_000;
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 20;
export const SHUTDOWN_TIMEOUT_MS = 10_000;

// The log names the route's pattern and never the request, which carries the token.
function answerError(error, request, reply) {
    const isExpected = error instanceof HttpError || error.statusCode < 500;
    if (!isExpected) request.log.error({ route: request.routeOptions.url }, error.stack);
    return reply
        .code(isExpected ? error.statusCode : 500)
        .headers(error.headers ?? {})
        .send({ message: isExpected ? error.message : 'Something went wrong on the server.' });
}

function trackSockets(server) {
    const sockets = new Set();
    server.on('connection', (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });
    return sockets;
}

function closeIdleSockets(server, sockets) {
    server.closeIdleConnections();
    // Node does not count a socket as idle before its first request, and browsers preconnect.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
}

// Lets in-flight requests finish, and closes each connection when it becomes idle.
async function drainConnections(app, sockets) {
    const idleTimer = setInterval(() => closeIdleSockets(app.server, sockets), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await app.close();
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
}

export async function startServer(settings) {
    const app = Fastify({
        logger: { level: settings.logLevel },
        logController: new LogController({ disableRequestLogging: true }),
        // Requests aren't logged, so they need no logger each.
        childLoggerFactory: (logger) => logger,
        bodyLimit: MAX_REQUEST_SIZE,
        connectionTimeout: IDLE_TIMEOUT_MS,
        requestTimeout: REQUEST_TIMEOUT_MS,
        trustProxy: settings.trustedProxies,
        return503OnClosing: false,
        frameworkErrors: answerError,
    });
    const sockets = trackSockets(app.server);
    await migrate(settings.databaseUrl, app.log);
    const database = openDatabase(settings, app.log);
    const wakeups = startWakeups(database);
    const stopSweeping = sweepHourly(database);

    let closePromise;
    async function closeServer() {
        wakeups.endAllWaits();
        await Promise.all([drainConnections(app, sockets), stopSweeping()]);
        await wakeups.stop();
        await database.close();
    }

    app.setErrorHandler(answerError);
    app.register(serveApi, { settings, database, wakeups });
    app.register(serveWebApp, { settings });
    try {
        const address = await app.listen({ host: settings.host, port: settings.port, backlog: 4096 });
        return { address, countWaiting: wakeups.count, close: () => (closePromise ??= closeServer()) };
    } catch (error) {
        await closeServer();
        throw error;
    }
}
