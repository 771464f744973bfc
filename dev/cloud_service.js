import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

// Stands in for the vendor's keychain sync, so that two browser profiles can be one user's two devices.
// It forgets everything when it stops, and each device then shares its key again.
//   GET /cloud/{account}           every item, as JSON
//   POST /cloud/{account}/{name}   stores the body as one item
export function createCloudHandler() {
    const accounts = new Map();

    return async (request, response) => {
        const [, account, name] = /^\/cloud\/([^/]+)(?:\/([^/]+))?$/.exec(request.url) ?? [];
        response.setHeader('Access-Control-Allow-Origin', '*');
        if (!account) return void response.writeHead(404).end();

        if (!accounts.has(account)) accounts.set(account, new Map());
        const items = accounts.get(account);
        const value = request.method === 'POST' && (await text(request).catch(() => null));
        if (name && value) items.set(name, value);
        response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
        response.end(JSON.stringify(Object.fromEntries(items)));
    };
}

export async function startCloudService({ port = 0, host = '127.0.0.1' } = {}) {
    const server = createServer(createCloudHandler()).listen(port, host);
    await once(server, 'listening');
    return {
        address: `http://${host}:${server.address().port}`,
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
