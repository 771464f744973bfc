import { exportBundles } from './expo.js';

// Bundling detects imports that resolve only on the web, and compiling detects syntax that Hermes rejects.
const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/phone_bundles'];

// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');

await exportBundles(args);
