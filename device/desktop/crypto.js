// Each hash gets a worker of its own, so that its memory is given back when it ends.
async function argon2id(request) {
    const worker = new Worker(new URL('./argon2_worker.js', window.location.href));
    try {
        return await new Promise((resolve, reject) => {
            worker.onmessage = ({ data }) => (data.hash ? resolve(data.hash) : reject(data.error));
            worker.onerror = () => reject(new Error("The passcode worker didn't start."));
            worker.postMessage(request);
        });
    } finally {
        worker.terminate();
    }
}

export const crypto = {
    subtle: window.crypto.subtle,
    getRandomValues: (bytes) => window.crypto.getRandomValues(bytes),
    argon2id,
};
