import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn } from '../files.js';

// The server sends these copies as they are.
export function compress(dist) {
    return Promise.all(
        filesIn(dist, /\.(js|css|html|svg|ttf|webmanifest)$/).map(async (file) => {
            const bytes = await readFile(file);
            await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
            await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
        }),
    );
}
