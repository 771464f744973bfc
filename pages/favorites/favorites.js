import EmptyState from '../../components/empty_state.js';
import ItemBrowser from '../library/item_browser.js';

export default function Favorites() {
    return (
        <ItemBrowser
            title="Favorites"
            listKey="favorites"
            readIds={(vault) => vault.favorites()}
            view="favoritesView"
            usualView="tiles"
            empty={<EmptyState icon="star-outline" message="Star a note to pin it here" />}
        />
    );
}
