import { runExpo } from './expo.js';

// Catches imports that only the web accepts. Hermes' compiler has no build for Linux on Arm.
await runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--output-dir',
    '.expo/phone_bundles',
]);
