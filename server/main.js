import { startServer } from './server.js';
import { loadEnvFile, readSettings } from './settings.js';

try {
    loadEnvFile();
    const server = await startServer(readSettings(process.env));
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);
} catch (error) {
    console.error(`Foldaway's server can't start.\n${error.message}`);
    process.exitCode = 1;
}
