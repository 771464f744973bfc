import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionMenu from '../../components/action_menu.js';
import { useSession, useSettings, useStore, useVaultValue } from '../../components/app_context.js';
import Header from '../../components/header.js';
import IconButton from '../../components/icon_button.js';
import ItemList from './item_list.js';
import { createSelection } from './selection.js';
import SelectionBar from './selection_bar.js';
import SelectionHeader from './selection_header.js';
import { useListActions } from './use_list_actions.js';

// A header over items that can be shown as rows or tiles, and selected: the body of the Library and of
// Favorites. `readIds(vault)` gives the items, and `view` names the setting that remembers their look.
export default function ItemBrowser({
    title,
    listKey,
    readIds,
    view,
    usualView,
    onBack,
    status,
    menu = [],
    above,
    empty,
    floating,
}) {
    const { settings } = useSession();
    const tiles = useSettings((all) => all[view] ?? usualView) === 'tiles';
    const hasItems = useVaultValue((vault) => readIds(vault).length > 0);
    const [selection] = useState(createSelection);
    const selecting = useStore(selection, (state) => state.selected !== null);
    const actions = useListActions(selection);
    const items = hasItems
        ? [{ label: 'Select', icon: 'check-circle-outline', onPress: () => selection.select([]) }, ...menu]
        : menu;
    return (
        <View style={styles.fill}>
            {selecting ? (
                <SelectionHeader readIds={readIds} selection={selection} />
            ) : (
                <Header title={title} onBack={onBack}>
                    {status}
                    {hasItems && (
                        <IconButton
                            icon={tiles ? 'view-agenda-outline' : 'view-grid-outline'}
                            label={tiles ? 'Show as rows' : 'Show as tiles'}
                            onPress={() => settings.set({ [view]: tiles ? 'rows' : 'tiles' })}
                        />
                    )}
                    {items.length > 0 && <ActionMenu items={items} />}
                </Header>
            )}
            <View style={styles.above}>{above}</View>
            {hasItems ? (
                <ItemList
                    key={`${listKey}/${tiles}`}
                    listKey={listKey}
                    readIds={readIds}
                    tiles={tiles}
                    selection={selection}
                    actions={actions}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.empty}>{empty}</ScrollView>
            )}
            {selecting ? (
                <SelectionBar readIds={readIds} selection={selection} actions={actions} />
            ) : (
                floating
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    above: { paddingTop: 8, paddingHorizontal: 16 },
    empty: { flexGrow: 1, paddingBottom: 64 },
});
