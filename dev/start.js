import { startExpo } from '../scripts/expo.js';
import { startServer } from '../server/server.js';
import { loadEnvFile, readSettings } from '../server/settings.js';
import { startCloudService } from './cloud_service.js';
import { ensureDatabase } from './database.js';

loadEnvFile();
const { HOST, PORT = '8080', APP_PORT = '8081', CLOUD_PORT = '8082' } = process.env;
const { DEV_DATABASE = 'foldaway_dev' } = process.env;
const serverAddress = `http://${HOST || '127.0.0.1'}:${PORT}`;

async function startSyncServer() {
    try {
        const DATABASE_URL = await ensureDatabase(DEV_DATABASE);
        await startServer(readSettings({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL, PORT }));
        return serverAddress;
    } catch (error) {
        console.error(`\n${error.message}`);
        return 'not running (see above). The app works offline until you restart with that fixed.';
    }
}

const cloud = await startCloudService({ port: Number(CLOUD_PORT) });
const serverStatus = await startSyncServer();

const metro = startExpo(['start', 'dev', '--port', APP_PORT, '--host', HOST ? 'lan' : 'localhost'], {
    EXPO_PUBLIC_DEV_SERVER: serverAddress,
    EXPO_PUBLIC_DEV_CLOUD: cloud.address,
});
metro.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill(signal));

console.log(`
  Foldaway     http://localhost:${APP_PORT}
  Workbench    http://localhost:${APP_PORT}/workbench   (phone, watch, widgets and voice)
  Sync server  ${serverStatus}

  A second browser profile is a second device.
`);
