import { AppState } from 'react-native';

// Before the system has answered, the state is `unknown`: the app is neither in use nor away.
const named = (state) => (state === 'active' || state === 'background' ? state : 'inactive');

export const lifecycle = {
    state: () => named(AppState.currentState),
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
            listener(named(state), { lateMs: 0 }),
        );
        return () => subscription.remove();
    },
    // A phone gives no warning before it ends an app. Drafts are saved when the app leaves the screen.
    guardUnload: () => () => {},
};
