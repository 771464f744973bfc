import { startSession, waitForPhase } from './render_app.js';

// Starts a session, and resolves to it once its vault is open.
export async function openSession(parts) {
    const session = startSession(parts);
    await waitForPhase(session, 'open');
    return session;
}
