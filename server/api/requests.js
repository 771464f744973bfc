import { hash } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../http_error.js';
import { MAX_BATCH_LENGTH, MAX_SEALED_SIZE, MAX_WAIT_SECONDS, MB } from '../limits.js';

const id = z.guid('must be a UUID').toLowerCase();
const time = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' }).transform(Date.parse);
const TYPES = ['folder', 'note', 'list', 'item', 'photo', 'security'];

const cipher = z.string('must be base64').transform((text, context) => {
    const bytes = Buffer.from(text, 'base64');
    // Buffer skips what isn't base64, so only the round trip shows that nothing was lost.
    if (!bytes.length || bytes.toString('base64') !== text) context.addIssue('must be base64');
    return bytes;
});

const anyWrite = {
    type: z.enum(TYPES, `must be one of ${TYPES.join(', ')}`),
    id,
    parentId: id.nullable().default(null),
    base: time.nullish(),
};

const write = z.discriminatedUnion(
    'method',
    [
        z.object({ ...anyWrite, method: z.literal('PUT'), updatedAt: time, cipher }),
        z.object({
            ...anyWrite,
            method: z.literal('DELETE'),
            updatedAt: time.optional(),
            cipher: cipher.nullish(),
            purged: z.boolean('must be true or false').optional(),
        }),
    ],
    'must be a PUT or a DELETE',
);

const body = z.object({}, 'must be a JSON object').optional();

const batch = z.object(
    { writes: z.array(z.unknown(), `must be a list of at most ${MAX_BATCH_LENGTH}`).max(MAX_BATCH_LENGTH) },
    'must be a JSON object',
);

const pull = z.object({
    since: time.optional(),
    wait: z.coerce.number(`must be 0 to ${MAX_WAIT_SECONDS} seconds`).min(0).max(MAX_WAIT_SECONDS).default(0),
});

const photo = z.object({ id });

function read(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (!error) return data;
    const [{ path, message }] = error.issues;
    throw new HttpError(400, `${path.length ? `"${path.join('.')}"` : 'The request'} ${message}.`);
}

// The space is named by the token's hash, so the database holds nothing that opens one.
export function readSpace({ headers }) {
    const token = /^Bearer ([\w-]{43})=?$/i.exec(headers.authorization)?.[1];
    if (token) return hash('sha256', token, 'base64url');
    throw new HttpError(401, 'The request needs a bearer token of 32 bytes in base64url.', {
        headers: { 'WWW-Authenticate': 'Bearer' },
    });
}

export const readPull = ({ query }) => read(pull, query);
export const readPhotoId = ({ params }) => read(photo, params).id;

function readWrite(input) {
    const checked = read(write, input);
    if (checked.cipher?.length > MAX_SEALED_SIZE) {
        throw new HttpError(413, `A sealed record can be ${MAX_SEALED_SIZE / MB} MB at most.`);
    }
    return checked;
}

// Each is a write, or the HttpError that refuses it alone.
export const readBatch = (request) =>
    read(batch, request.body).writes.map((input) => {
        try {
            return readWrite(input);
        } catch (error) {
            return error;
        }
    });

function readBase({ 'if-match': match, 'if-none-match': noneMatch }) {
    const base = match?.replace(/^"(.*)"$/, '$1');
    if (noneMatch === undefined && (base === undefined || time.safeParse(base).success)) return base;
    if (noneMatch === '*' && base === undefined) return null;
    throw new HttpError(400, 'Send either If-Match with a changedAt, or If-None-Match: *.');
}

export function readSingleWrite(request) {
    read(body, request.body);
    const { method, params, headers } = request;
    const { parentId, updatedAt, cipher, purged } = request.body ?? {};
    const { type, id } = params;
    return readWrite({ method, type, id, parentId, updatedAt, cipher, purged, base: readBase(headers) });
}
