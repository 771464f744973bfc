import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import { HttpError } from './http_error.js';

const CONTENT_HASH = /[.-][0-9a-f]{8,}[.@-]/;

const CONTENT_POLICY = {
    defaultSrc: ["'none'"],
    // The passcode hash is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its style sheets as it runs.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    workerSrc: ["'self'"],
    manifestSrc: ["'self'"],
    connectSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
};

function setCaching(response, file) {
    const neverChanges = CONTENT_HASH.test(basename(file));
    response.setHeader('Cache-Control', neverChanges ? 'public, max-age=31536000, immutable' : 'no-cache');
    response.setHeader('Vary', 'Accept-Encoding');
}

const wantsPage = ({ method, headers }) =>
    ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');

export async function serveWebApp(app, { settings }) {
    const isBuilt = existsSync(settings.webDir);
    await app.register(helmet, {
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        strictTransportSecurity: { includeSubDomains: false },
        xFrameOptions: { action: 'deny' },
    });

    if (isBuilt) {
        await app.register(serveFiles, {
            root: settings.webDir,
            preCompressed: true,
            dotfiles: 'ignore',
            cacheControl: false,
            setHeaders: setCaching,
        });
    } else {
        app.log.info(`Serving the API alone, since there is no built web app in ${settings.webDir}`);
    }

    // An address inside the app gets its page. A missing script or font must not.
    app.setNotFoundHandler(async (request, reply) => {
        if (isBuilt && wantsPage(request)) return reply.sendFile('index.html');
        throw new HttpError(404, 'There is nothing at this address.');
    });
}
