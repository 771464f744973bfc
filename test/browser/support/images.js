// Returns an image file whose quadrants have `colors`: top left, top right, bottom left, bottom right.
export async function createImage(
    page,
    { width = 80, height = 60, colors = ['red', 'lime', 'blue', 'black'], mimeType = 'image/jpeg' } = {},
) {
    const dataUrl = await page.evaluate(
        ([size, fillStyles, type]) => {
            const canvas = Object.assign(document.createElement('canvas'), size);
            const context = canvas.getContext('2d');
            context.scale(size.width / 2, size.height / 2);
            fillStyles.forEach((fillStyle, index) => {
                context.fillStyle = fillStyle;
                context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
            });
            return canvas.toDataURL(type);
        },
        [{ width, height }, colors, mimeType],
    );
    return { name: 'photo', mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

// Inserts an EXIF segment with an Orientation tag and a GPSAreaInformation tag into a JPEG file.
export function addExif(file, { orientation = 1, location = 'Nowhere' }) {
    const toHex = (value, byteCount) => value.toString(16).padStart(2 * byteCount, '0');
    const tiffFields = [
        '4d4d 002a 00000008', // big-endian, first directory at offset 8
        '0002', // entry count
        `0112 0003 00000001 ${toHex(orientation, 2)} 0000`,
        '8825 0004 00000001 00000026', // GPS directory at offset 38
        '00000000', // no next directory
        '0001', // GPS entry count
        `001c 0007 ${toHex(location.length, 4)} 00000038`, // `location` at offset 56
        '00000000',
    ];
    const payload = Buffer.concat([
        Buffer.from('Exif\0\0'),
        Buffer.from(tiffFields.join('').replaceAll(' ', ''), 'hex'),
        Buffer.from(location),
    ]);
    const marker = Buffer.from(`ffe1${toHex(payload.length + 2, 2)}`, 'hex');
    return {
        ...file,
        buffer: Buffer.concat([file.buffer.subarray(0, 2), marker, payload, file.buffer.subarray(2)]),
    };
}

// Returns the size of an <img> element's source, and the color at the center of each quadrant.
export const describeImage = (locator) =>
    locator.evaluate(async (image) => {
        const names = {
            '1,0,0': 'red',
            '0,1,0': 'lime',
            '0,0,1': 'blue',
            '0,0,0': 'black',
            '1,1,1': 'white',
        };
        await image.decode();
        const context = new OffscreenCanvas(2, 2).getContext('2d');
        context.imageSmoothingEnabled = false;
        context.drawImage(image, 0, 0, 2, 2);
        const channels = Array.from(context.getImageData(0, 0, 2, 2).data, (value) =>
            Math.round(value / 255),
        );
        const colors = [0, 4, 8, 12].map((offset) => names[channels.slice(offset, offset + 3).join()]);
        return { width: image.naturalWidth, height: image.naturalHeight, colors };
    });
