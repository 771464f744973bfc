import { createRequire } from 'node:module';
import { runNode, startNode, WORKER_COUNT } from './processes.js';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Disables Expo's telemetry, version checks and DevTools download.
const OFFLINE_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const startExpo = (args, env) => startNode([CLI, ...args], { ...OFFLINE_ENV, ...env });
export const runExpo = (args, env) => runNode([CLI, ...args], { ...OFFLINE_ENV, ...env });

// Metro's default is a single worker on a two-core machine.
export const exportBundles = (args) => runExpo(['export', '--max-workers', String(WORKER_COUNT), ...args]);
