import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import App from './App.js';
import { createSession } from './session/session.js';

// Every entry point ends here, with the parts that it built. `Gate` may hold the screens back for a moment.
export function launch(parts, Gate = Fragment) {
    const session = createSession(parts);
    registerRootComponent(() => (
        <Gate>
            <App parts={parts} session={session} />
        </Gate>
    ));
    return session;
}
