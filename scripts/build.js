import path from 'node:path';
import { runExpo } from './expo.js';
import { ROOT } from './processes.js';
import { compress } from './web/compress.js';
import { addFonts } from './web/fonts.js';
import { addServiceWorker } from './web/service_worker.js';

const dist = path.join(ROOT, 'dist');

await runExpo(['export', '--platform', 'web']);
await addFonts(dist);
await addServiceWorker(dist);
await compress(dist);
console.log('\nThe web app is in dist/. Serve it with: npm start');
