import { checkFileSize, JPEG_QUALITY, preparePhoto, storedSize } from '../photo_rules.js';

// Only pixels cross the canvas, so the result is upright and holds no location or other metadata.
async function redraw(bytes) {
    const picture = await createImageBitmap(new Blob([bytes]));
    try {
        const { width, height } = storedSize(picture);
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d');
        context.fillStyle = 'white';
        context.fillRect(0, 0, width, height);
        context.imageSmoothingQuality = 'high';
        context.drawImage(picture, 0, 0, width, height);
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
        return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
    } finally {
        picture.close();
    }
}

const prepare = (file) => preparePhoto(file, redraw);

const offer = (file) => async () => {
    checkFileSize(file);
    return prepare({ bytes: new Uint8Array(await file.arrayBuffer()), name: file.name });
};

function pick() {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        hidden: true,
    });
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = () => resolve(offer(input.files[0]));
        input.oncancel = () => resolve(null);
        input.click();
    }).finally(() => input.remove());
}

function show(bytes) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
}

function receive(view, { onOffer, onHover }) {
    const listening = new AbortController();
    const listen = (type, listener) => view.addEventListener(type, listener, { signal: listening.signal });
    const take = (event, files) => {
        if (files.length === 0) return;
        event.preventDefault();
        onOffer(offer(files[0]));
    };

    listen('dragover', (event) => {
        if (!event.dataTransfer.types.includes('Files')) return;
        event.preventDefault();
        onHover(true);
    });
    listen('dragleave', (event) => {
        if (!view.contains(event.relatedTarget)) onHover(false);
    });
    listen('drop', (event) => {
        onHover(false);
        take(event, event.dataTransfer.files);
    });
    listen('paste', (event) => {
        // Office apps copy a picture of the selection along with its text. The text is what was meant.
        const { files } = event.clipboardData;
        const text = event.clipboardData.getData('text/plain');
        if (text === '' || text === files[0]?.name) take(event, files);
    });
    return () => listening.abort();
}

// `pick` and `receive` hand over an offer: a function that reads and prepares the chosen photo.
export const photos = { pick, prepare, show, receive };
