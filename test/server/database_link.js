import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

// A TCP relay to a test database. To a server, cutting it is PostgreSQL going down.
export async function createDatabaseLink(database) {
    const { host, port, user, password, database: name } = new pg.Client(database.url);
    const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const sockets = new Set();
    let isCut = false;

    const relay = createServer((near) => {
        if (isCut) return near.resetAndDestroy();
        const far = connect(target);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.add(from);
            const hangUp = () => to.destroy();
            from.setNoDelay().on('error', hangUp).on('close', hangUp).pipe(to);
        }
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');

    const login = [user, password ?? ''].map(encodeURIComponent).join(':');
    return {
        url: `postgres://${login}@127.0.0.1:${relay.address().port}/${name}`,
        cut() {
            isCut = true;
            sockets.forEach((socket) => socket.destroy());
        },
        mend: () => (isCut = false),
        close: () => relay.close(),
    };
}
