const FORMAT_VERSION = 1;
const NONCE_SIZE = 12;
const HEADER_SIZE = 1 + NONCE_SIZE;
const LENGTH_SIZE = 4;
const SMALLEST_STEP = 512;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

// Four sizes to each doubling: a length says little, and at most a quarter is added to a large value.
function paddedSize(size) {
    const step = Math.max(SMALLEST_STEP, 2 ** (Math.floor(Math.log2(size)) - 2));
    return Math.ceil(size / step) * step;
}

// AES-256-GCM. The label is associated data, so a sealed value opens only in the place that it was made for.
// Opening gives null for anything that is not such a value.
export function createSealer({ crypto, codec }, sealingKey) {
    const algorithm = (iv, label) => ({
        name: 'AES-GCM',
        iv,
        additionalData: codec.toUtf8(`${FORMAT_VERSION}/${label}`),
    });

    async function sealBytes(label, bytes) {
        const padded = new Uint8Array(paddedSize(LENGTH_SIZE + bytes.length));
        viewOf(padded).setUint32(0, bytes.length);
        padded.set(bytes, LENGTH_SIZE);
        const nonce = crypto.getRandomValues(new Uint8Array(NONCE_SIZE));
        const cipher = await crypto.subtle.encrypt(algorithm(nonce, label), sealingKey, padded);
        const sealed = new Uint8Array(HEADER_SIZE + cipher.byteLength);
        sealed[0] = FORMAT_VERSION;
        sealed.set(nonce, 1);
        sealed.set(new Uint8Array(cipher), HEADER_SIZE);
        return sealed;
    }

    async function decrypt(label, sealed) {
        if (sealed[0] !== FORMAT_VERSION) return null;
        const using = algorithm(sealed.subarray(1, HEADER_SIZE), label);
        const padded = await crypto.subtle.decrypt(using, sealingKey, sealed.subarray(HEADER_SIZE));
        return new Uint8Array(padded, LENGTH_SIZE, new DataView(padded).getUint32(0));
    }

    const seal = async (label, bytes) => codec.toBase64(await sealBytes(label, bytes));

    async function open(label, text) {
        try {
            return text ? await decrypt(label, codec.fromBase64(text)) : null;
        } catch {
            return null;
        }
    }

    return {
        sealBytes,
        openBytes: (label, sealed) => decrypt(label, sealed).catch(() => null),
        seal,
        open,
        sealJson: (label, value) => seal(label, codec.toUtf8(JSON.stringify(value))),
        async openJson(label, text) {
            const bytes = await open(label, text);
            return bytes && JSON.parse(codec.fromUtf8(bytes));
        },
        // In base64, a first byte of 2 to 15. Anything higher is noise rather than a later version.
        isNewerFormat: (text) => /^(A[g-z0-9+/]|[B-D])/.test(text ?? ''),
    };
}
