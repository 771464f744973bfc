import { exportBundles } from './expo.js';

const OUTPUT_DIRECTORY = '.expo/phone_bundles';

// Detects imports that resolve only on the web. The Hermes compiler has no build for Linux on Arm.
await exportBundles(['-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY]);
