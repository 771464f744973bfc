import { v4, v5 } from 'uuid';

const NAMESPACE = '6f1d0a7e-52c4-4b8e-9a35-0f01da3a7000';

// The same on every device, so that two devices which each make one end up with one.
export const DEFAULT_LIST_ID = '00000000-0000-4000-8000-000000000001';
export const SECURITY_ID = '00000000-0000-4000-8000-000000000002';

export const randomId = (crypto) => v4({ random: crypto.getRandomValues(new Uint8Array(16)) });

// The server sees ids, so what goes in must hold something that it can't guess.
export const derivedId = (text) => v5(text, NAMESPACE);
