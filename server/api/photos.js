import { HttpError, SPACE_FULL, spaceClosed } from '../http_error.js';
import { MAX_SEALED_SIZE } from '../limits.js';
import { readPhoto, savePhoto } from '../store/photos.js';
import { readPhotoId } from './requests.js';

export async function servePhotos(app, { settings, database, changeSpace }) {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

    app.put('/photos/:id', { bodyLimit: MAX_SEALED_SIZE }, async (request, reply) => {
        const { space, body: bytes } = request;
        const photo = { space, id: readPhotoId(request), bytes, quota: settings.quota };
        if (!bytes?.length) throw new HttpError(400, "The request must hold the photo's sealed bytes.");
        const { full } = await changeSpace(request, () => savePhoto(database, photo));
        if (full) throw new HttpError(403, SPACE_FULL);
        return reply.code(204).send();
    });

    app.get('/photos/:id', async (request) => {
        const { closed, bytes } = await readPhoto(database, request.space, readPhotoId(request));
        if (closed) throw spaceClosed();
        if (!bytes) throw new HttpError(404, 'The server has no such photo.');
        return bytes;
    });
}
