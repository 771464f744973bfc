import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { startCloudService } from '../../../dev/cloud_service.js';
import { exportBundles } from '../../../scripts/expo.js';
import { ROOT } from '../../../scripts/processes.js';
import { exportWebApp, postprocessWebApp } from '../../../scripts/web/build_steps.js';
import { startTestServer } from '../../support/server.js';

// WebAuthn works on localhost, and not on 127.0.0.1.
const onLocalhost = (port) => `http://localhost:${port}`;

// The real server's security policy would forbid the workbench's frame, so the dev build gets a plain one.
async function serveDevBuild() {
    const server = createServer(sirv(path.join(ROOT, 'dev/dist'), { single: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { address: onLocalhost(server.address().port), close: () => server.close() };
}

async function buildAndServe() {
    await exportWebApp();
    // The second export reads nearly every module from the transform cache that the first one filled.
    await Promise.all([exportBundles(['--platform', 'web', 'dev']), postprocessWebApp()]);
    return serveDevBuild();
}

// With APP_URL, the address of a running `npm run dev`, nothing is built.
export default async function startServices() {
    const { APP_URL } = process.env;
    const app = APP_URL ? null : await buildAndServe();
    const server = await startTestServer({ WEB_DIR: path.join(ROOT, 'dist') });
    const cloud = await startCloudService({ port: 0 });

    process.env.FOLDAWAY_TEST_SERVICES = JSON.stringify({
        devApp: APP_URL ?? app.address,
        productionApp: onLocalhost(new URL(server.address).port),
        serverAddress: server.address,
        cloudAddress: cloud.address,
        databaseUrl: server.database.url,
    });
    return () => Promise.all([app?.close(), server.close(), cloud.close()]);
}
