import { useVaultValue } from '../../components/app_context.js';
import ActionMenu from '../../components/action_menu.js';
import IconButton from '../../components/icon_button.js';
import { useGo } from '../../components/use_go.js';
import { useKeys } from '../../components/use_keys.js';
import { useItemActions } from '../library/use_item_actions.js';
import ItemHeader from './item_header.js';

// The row of icons over a note or a list. `prepare` first saves what is typed, and so stores a new note.
export default function ItemToolbar({ id, prepare, menu, children }) {
    const go = useGo();
    const actions = useItemActions();
    const { favorite, hasLock, isProtected } = useVaultValue((vault) => {
        const entry = vault.entry(id);
        return {
            favorite: Boolean(entry?.favorite),
            hasLock: entry?.hasLock,
            isProtected: entry?.isProtected,
        };
    });
    const isStored = useVaultValue((vault) => vault.entry(id) !== null);

    const act = (name) => async () => {
        await prepare();
        return actions[name](id);
    };
    const [toggleFavorite, toggleLock, move] = ['toggleFavorite', 'toggleLock', 'move'].map(act);
    useKeys(isStored ? {} : { favorite: toggleFavorite, lock: toggleLock, move });

    async function remove() {
        if ((await act('remove')()) && go.getState().itemId === id) go.back();
    }

    const deletion = {
        label: 'Delete',
        icon: 'trash-can-outline',
        danger: true,
        divided: true,
        onPress: remove,
    };
    return (
        <ItemHeader>
            {children}
            <IconButton
                icon={favorite ? 'star' : 'star-outline'}
                label="Favorite"
                tone={favorite ? 'accent' : 'quiet'}
                aria-pressed={favorite}
                accessibilityState={{ selected: favorite }}
                onPress={toggleFavorite}
            />
            <IconButton
                icon={isProtected ? 'lock' : 'lock-open-variant-outline'}
                label={hasLock ? 'Remove lock' : 'Lock'}
                tone={hasLock ? 'accent' : 'quiet'}
                onPress={toggleLock}
            />
            <IconButton icon="folder-move-outline" label="Move" onPress={move} />
            <ActionMenu items={[...menu, deletion]} />
        </ItemHeader>
    );
}
