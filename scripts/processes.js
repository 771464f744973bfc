import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

export const WORKER_COUNT = Math.min(availableParallelism(), 4);
export const ROOT = fileURLToPath(new URL('..', import.meta.url));

// Tools start through Node and without a shell, so that the scripts work the same on Windows.
export function startNode(args, env) {
    return spawn(process.execPath, args, {
        cwd: ROOT,
        env: { ...process.env, ...env },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}

export async function runNode(args, env) {
    const [code, signal] = await once(startNode(args, env), 'exit');
    if (code !== 0) throw new Error(`node ${args.slice(0, 2).join(' ')} ended with ${signal ?? code}`);
}
