import { createNameAllocator } from '../export/file_names.js';
import { createZipWriter } from '../export/zip_writer.js';
import { getExtension, stripExtension } from '../input/paths.js';
import { isCancellation } from '../scheduler.js';

// Archives are read forward only, so this order takes a single pass.
const compareBySourceOrder = ({ file: left }, { file: right }) =>
    (left.index ?? -1) - (right.index ?? -1) || (left.range?.start ?? 0) - (right.range?.start ?? 0);

function assignZipPaths(details) {
    const allocateDirectoryName = createNameAllocator();
    return details.flatMap(({ title, omittedFiles }) => {
        const available = omittedFiles.filter(({ file }) => file);
        if (available.length === 0) return [];
        const directoryName = allocateDirectoryName(title);
        const allocateFileName = createNameAllocator();
        return available.map(({ name, file }) => {
            const extension = getExtension(name) ? `.${getExtension(name)}` : '';
            const stem = allocateFileName(stripExtension(name), { extensions: [extension] });
            return { file, path: `${directoryName}/${stem}${extension}` };
        });
    });
}

// Writes the files that an import `report` lists as omitted to a zip, one directory per note. They are read
// again from the picked files. Returns {corruptPaths} for those that could be read only in part.
export async function saveOmittedFiles(report, write, { signal, onProgress } = {}) {
    report.scheduler.setSignal(signal);
    const zip = createZipWriter(write, report.scheduler.checkpoint);
    const entries = assignZipPaths(report.details).sort(compareBySourceOrder);
    const corruptPaths = [];

    async function* readUntilError({ file, path }) {
        try {
            yield* file.readChunks();
        } catch (error) {
            if (isCancellation(error)) throw error;
            corruptPaths.push(path);
        }
    }

    for (const [index, entry] of entries.entries()) {
        await zip.addUncompressed(entry.path, readUntilError(entry));
        onProgress?.({ completed: index + 1, total: entries.length });
    }
    await zip.close();
    return { corruptPaths };
}
