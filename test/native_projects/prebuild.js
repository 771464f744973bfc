import { cp, mkdtemp, readFile, realpath, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../../scripts/expo.js';
import { ROOT } from '../../scripts/processes.js';

const INPUT_PATHS = ['app.config.js', 'package.json', 'assets', 'extensions', 'device/phone/native'];

// Prebuilds a temporary copy, so that the developer's own ios/ and android/ directories are not overwritten.
export async function prebuildProjects() {
    const outputDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'foldaway-prebuild-')));
    const resolvePath = (...segments) => path.join(outputDirectory, ...segments);
    for (const inputPath of INPUT_PATHS)
        await cp(path.join(ROOT, inputPath), resolvePath(inputPath), { recursive: true });
    await symlink(path.join(ROOT, 'node_modules'), resolvePath('node_modules'), 'junction');
    await runExpo(['prebuild', outputDirectory, '--clean', '--no-install'], {
        CI: '1',
        APPLE_TEAM_ID: 'TEAM000000',
    });
    return {
        resolvePath,
        readText: (...segments) => readFile(resolvePath(...segments), 'utf8'),
        removeDirectory: () => rm(outputDirectory, { recursive: true }),
    };
}
