import { LIMITS } from '../vault/limits.js';
import { Refusal } from '../vault/refusal.js';

const LONG_EDGE = 2048;
export const JPEG_QUALITY = 0.8;

const FORMAT_NAMES = { jpg: 'JPEG', webp: 'WebP', jxl: 'JPEG XL', jp2: 'JPEG 2000', j2c: 'JPEG 2000' };
const DECODED_EVERYWHERE = ['jpg', 'png', 'gif', 'webp', 'bmp'];

export function storedSize({ width, height }, longEdge = LONG_EDGE) {
    const scale = Math.min(1, longEdge / Math.max(width, height));
    const scaled = (length) => Math.max(1, Math.round(length * scale));
    return { width: scaled(width), height: scaled(height) };
}

export function checkFileSize({ name, size }) {
    if (size > LIMITS.photoFileSize) {
        const limit = LIMITS.photoFileSize / 1024 / 1024;
        throw new Refusal('photo_too_large', `“${name}” is too large. A photo can be up to ${limit} MB.`);
    }
}

async function readHeader({ bytes, name }) {
    const { imageMeta } = await import('image-meta');
    try {
        return imageMeta(bytes);
    } catch (cause) {
        throw new Refusal(
            'not_a_photo',
            `“${name}” isn't a photo, or is damaged. Choose a JPEG or PNG file.`,
            { cause },
        );
    }
}

// `redraw(bytes, type)` is the device's own decoder and JPEG encoder. The limits are checked from the
// header first, because a few kilobytes can decode to gigabytes.
export async function preparePhoto({ bytes, name }, redraw) {
    checkFileSize({ name, size: bytes.length });
    const { type, width, height } = await readHeader({ bytes, name });
    if (width * height > LIMITS.photoPixels) {
        const limit = LIMITS.photoPixels / 1e6;
        throw new Refusal(
            'photo_too_large',
            `“${name}” is too large. A photo can be up to ${limit} megapixels.`,
        );
    }
    try {
        return await redraw(bytes, type);
    } catch (cause) {
        const format = FORMAT_NAMES[type] ?? type.toUpperCase();
        const message = DECODED_EVERYWHERE.includes(type)
            ? `“${name}” can't be opened. This ${format} file may be damaged.`
            : `This device can't open ${format} pictures. Save “${name}” as a JPEG or PNG and try again.`;
        throw new Refusal('photo_format', message, { cause });
    }
}
