import which from 'which';
import { loadEnvFile } from '../../../server/settings.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

loadEnvFile();

const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
    throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM_PATH in .env to its full path.");
}

const DISABLED_FEATURES = [
    // Each browser context would otherwise start two more renderers, which cost more CPU time than the app.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'SpareRendererForSitePerProcess',
    // This --disable-features replaces Playwright's own, so its entries are repeated.
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'ThirdPartyStoragePartitioning',
];

export const launchOptions = { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`] };
