import { exportWebApp, postprocessWebApp } from './web/build_steps.js';

await exportWebApp();
await postprocessWebApp();
console.log('\nThe web app is in dist/. Serve it with: npm start');
