import { createRequire } from 'node:module';
import { runNode, startNode } from './processes.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo's commands would otherwise report to Expo, check versions there and download its DevTools.
const SELF_CONTAINED = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const startExpo = (args, env) => startNode([CLI, ...args], { ...SELF_CONTAINED, ...env });
export const runExpo = (args, env) => runNode([CLI, ...args], { ...SELF_CONTAINED, ...env });
