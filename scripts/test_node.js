import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startNode } from './processes.js';

// Node 20's test runner takes no glob, later ones take no folder, and Windows' shell expands neither.
const files = readdirSync('test', { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join('test', file));

startNode(['--test', '--test-concurrency=2', '--test-reporter=spec', ...files]).on('exit', (code) =>
    process.exit(code ?? 1),
);
