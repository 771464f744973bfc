// An answer other than success, with a message that is fit to show to a user.
export class HttpError extends Error {
    constructor(statusCode, message, { headers, cause } = {}) {
        super(message, { cause });
        this.statusCode = statusCode;
        this.headers = headers;
    }
}

export const spaceClosed = () => new HttpError(410, 'This data space was erased. Link this device again.');

export const SPACE_FULL = 'Your space on the server is full. Delete notes or photos forever to make room.';
