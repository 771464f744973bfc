import { Directory, File, Paths } from 'expo-file-system';

const UNFINISHED = '.unfinished';

export function createBlobs() {
    const folder = new Directory(Paths.document, 'photos');
    const names = () => (folder.exists ? folder.list().map((entry) => entry.name) : []);

    function remove(name) {
        const file = new File(folder, name);
        if (file.exists) file.delete();
    }

    return {
        async get(name) {
            const file = new File(folder, name);
            return file.exists ? file.bytes() : null;
        },
        // Written under another name first, so that a crash never leaves half a photo under the real one.
        async put(name, bytes) {
            folder.create({ idempotent: true });
            const file = new File(folder, name + UNFINISHED);
            file.write(bytes);
            file.moveSync(new File(folder, name), { overwrite: true });
        },
        remove: async (name) => remove(name),
        async list() {
            const all = names();
            all.filter((name) => name.endsWith(UNFINISHED)).forEach(remove);
            return all.filter((name) => !name.endsWith(UNFINISHED));
        },
    };
}
