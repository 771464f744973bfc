// How a sync client says that a call failed. `kind` is one of:
//   offline   the server can't be reached       timeout   it didn't answer in time
//   refused   it answered with an error         busy      it asks for `retryAfterMs` of quiet
//   closed    the data space was erased         rejected  it won't take this one record
//   aborted   the caller's signal ended the call
export class SyncFailure extends Error {
    constructor(kind, message, { retryAfterMs } = {}) {
        super(message);
        this.name = 'SyncFailure';
        this.kind = kind;
        this.retryAfterMs = retryAfterMs;
    }
}
