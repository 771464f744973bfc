// Long enough for the browser to start the download, after which the object URL is no longer needed.
const REVOKE_DELAY_MS = 40_000;

const toPickedFile = (file) => ({
    path: file.webkitRelativePath || file.name,
    size: file.size,
    modifiedAt: file.lastModified,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

function showFileInput(properties) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: true, hidden: true, ...properties });
    // Safari dispatches no events to an input outside the document.
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = () => resolve({ files: [...input.files].map(toPickedFile), release() {} });
        input.oncancel = () => resolve(null);
        input.click();
    }).finally(() => input.remove());
}

// Each chunk becomes a Blob immediately, which the browser stores outside the page's heap.
async function createFile(name, mimeType) {
    const blobs = [];
    return {
        name,
        async write(bytes) {
            blobs.push(new Blob([bytes]));
        },
        async discard() {
            blobs.length = 0;
        },
        async close() {
            const href = URL.createObjectURL(new Blob(blobs.splice(0), { type: mimeType }));
            Object.assign(document.createElement('a'), { href, download: name }).click();
            setTimeout(() => URL.revokeObjectURL(href), REVOKE_DELAY_MS);
        },
    };
}

// pickFiles() and pickDirectory() return {files: [{path, size, modifiedAt, read(offset, length)}], release()}.
// createFile(name, mimeType) returns {name, write(bytes), close(), discard()}. Each returns null on cancel.
export const createFiles = () => ({
    pickFiles: () => showFileInput(),
    pickDirectory: () => showFileInput({ webkitdirectory: true }),
    createFile,
});
