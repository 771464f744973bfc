import { startExtensions } from '../extensions/start.js';
import { launch } from '../launch.js';

export function launchForDevelopment(deviceParts, serverAddress, Gate) {
    const parts = { ...deviceParts, server: { address: serverAddress, allowsPlainHttp: true } };
    const session = launch(parts, Gate);
    startExtensions({ session, parts });
    return { session, parts };
}
