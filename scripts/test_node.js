import { filesIn } from './files.js';
import { startNode, WORKER_COUNT } from './processes.js';

// Node 20's test runner takes no glob, later ones take no folder, and Windows' shell expands neither.
const files = filesIn('test', /\.test\.js$/);

startNode(['--test', `--test-concurrency=${WORKER_COUNT}`, '--test-reporter=spec', ...files]).on(
    'exit',
    (code) => process.exit(code ?? 1),
);
