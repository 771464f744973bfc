import { Refusal } from '../vault/refusal.js';

export function describeError(error) {
    if (error instanceof Refusal) return error.message;
    console.error(error);
    return 'Something went wrong. Try again.';
}
