import { useSession, useSettings } from '../../components/app_context.js';

export function useHideDone(listId) {
    const { settings } = useSession();
    const isHidden = useSettings(({ hideDoneIn = [] }) => hideDoneIn.includes(listId));

    function setHidden(hide) {
        const others = (settings.get().hideDoneIn ?? []).filter((id) => id !== listId);
        settings.set({ hideDoneIn: hide ? [...others, listId] : others });
    }

    return [isHidden, setHidden];
}
