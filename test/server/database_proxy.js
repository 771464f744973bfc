import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

// A TCP proxy to a test database. `disconnect` simulates a PostgreSQL outage.
export async function createDatabaseProxy(database) {
    const { host, port, user, password, database: name } = new pg.Client(database.url);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const sockets = new Set();
    let isDisconnected = false;

    const server = createServer((clientSocket) => {
        if (isDisconnected) return clientSocket.resetAndDestroy();
        const databaseSocket = connect(target);
        for (const [source, destination] of [
            [clientSocket, databaseSocket],
            [databaseSocket, clientSocket],
        ]) {
            sockets.add(source);
            const closeDestination = () => destination.destroy();
            source.setNoDelay().on('error', closeDestination).on('close', closeDestination).pipe(destination);
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const login = [user, password ?? ''].map(encodeURIComponent).join(':');
    return {
        url: `postgres://${login}@127.0.0.1:${server.address().port}/${name}`,
        disconnect() {
            isDisconnected = true;
            sockets.forEach((socket) => socket.destroy());
        },
        reconnect: () => (isDisconnected = false),
        close: () => server.close(),
    };
}
