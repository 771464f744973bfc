import path from 'node:path';
import { exportBundles } from '../expo.js';
import { ROOT } from '../processes.js';
import { compress } from './compress.js';
import { addFonts } from './fonts.js';
import { addServiceWorker } from './service_worker.js';

const OUTPUT_DIRECTORY = path.join(ROOT, 'dist');

export const exportWebApp = () => exportBundles(['--platform', 'web']);

export async function postprocessWebApp() {
    await addFonts(OUTPUT_DIRECTORY);
    await addServiceWorker(OUTPUT_DIRECTORY);
    await compress(OUTPUT_DIRECTORY);
}
