export const MB = 1024 * 1024;

export const MAX_SEALED_SIZE = 8 * MB;
export const MAX_REQUEST_SIZE = 16 * MB;
export const MAX_BATCH_LENGTH = 1000;
export const MAX_WAIT_SECONDS = 12;

// An answer stops at either bound, but always has room for one record.
export const PAGE_LENGTH = 1000;
export const PAGE_SIZE = 4 * MB;

// Each row counts this much against the quota beside its content, so that tiny rows aren't free.
export const ROW_SIZE = 256;
