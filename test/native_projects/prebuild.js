import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, realpath, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '../../scripts/processes.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PREBUILD_ENV = { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'TEAM000000' };
const INPUT_PATHS = ['app.config.js', 'package.json', 'assets', 'extensions', 'device/phone/native'];

// Prebuilds a temporary copy, so that the developer's own ios/ and android/ directories are not overwritten.
export async function prebuildProjects() {
    const outputDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'foldaway-prebuild-')));
    const resolvePath = (...segments) => path.join(outputDirectory, ...segments);
    for (const inputPath of INPUT_PATHS)
        await cp(path.join(ROOT, inputPath), resolvePath(inputPath), { recursive: true });
    await symlink(path.join(ROOT, 'node_modules'), resolvePath('node_modules'), 'junction');
    // @bacons/apple-targets resolves the targets' paths against `cwd`.
    execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--clean', '--no-install'], {
        cwd: outputDirectory,
        env: { ...process.env, ...PREBUILD_ENV },
        stdio: 'inherit',
    });
    return {
        resolvePath,
        readText: (...segments) => readFile(resolvePath(...segments), 'utf8'),
        removeDirectory: () => rm(outputDirectory, { recursive: true }),
    };
}
