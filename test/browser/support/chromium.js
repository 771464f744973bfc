import which from 'which';
import { loadEnvFile } from '../../../server/settings.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

loadEnvFile();

const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
    throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM_PATH in .env to its full path.");
}

export const launchOptions = { executablePath };
