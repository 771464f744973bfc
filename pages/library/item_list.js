import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import { focusRow } from '../../components/focus_row.js';
import { LIST_KEYBOARD_PROPS } from '../../components/list_keyboard_props.js';
import { usePlace } from '../../components/use_go.js';
import { useLayout } from '../../components/use_layout.js';
import { useStartOfDay } from '../../components/use_start_of_day.js';
import ItemCell from './item_cell.js';
import ListKeys from './list_keys.js';
import { useCellHandlers } from './use_cell_handlers.js';
import { usePagedIds } from './use_paged_ids.js';

const NARROWEST_TILE = 150;
// Both include the gap below the cell.
const ROW_HEIGHT = 76;
const TILE_HEIGHT = 188;

const Cell = memo(ItemCell);
const keyOf = (id) => id;

// The first visible index for each `listKey`, so that a list mounts where the user left it.
const scrollIndexCache = new Map();

function useTileColumns() {
    const { width, fontScale } = useWindowDimensions();
    const room = useLayout().panes === 1 ? width : 320;
    return Math.max(1, Math.floor((room - 16) / (NARROWEST_TILE * Math.max(1, fontScale * 0.8))));
}

// The index of the item that is open in the adjacent pane, or -1.
function useOpenItemIndex(readIds) {
    const { panes } = useLayout();
    const itemId = usePlace((location) => (panes > 1 ? location.itemId : null));
    return useVaultValue((vault) => (itemId ? readIds(vault).indexOf(itemId) : -1));
}

export default function ItemList({ listKey, readIds, tiles, selection, actions }) {
    const listRef = useRef(null);
    const [initialIndex] = useState(() => scrollIndexCache.get(listKey) ?? 0);
    const [isLoaded, setIsLoaded] = useState(false);
    const openItemIndex = useOpenItemIndex(readIds);
    const { ids, loadThroughIndex, loadNextPage } = usePagedIds(
        readIds,
        Math.max(initialIndex, openItemIndex),
    );
    const tileColumnCount = useTileColumns();
    const columnCount = tiles ? tileColumnCount : 1;
    const cellHeight = tiles ? TILE_HEIGHT : ROW_HEIGHT;
    const { fontScale } = useWindowDimensions();
    const startOfDay = useStartOfDay();
    const handlers = useCellHandlers({ readIds, selection, actions });
    const renderItem = useCallback(
        ({ item }) => (
            <Cell id={item} tile={tiles} startOfDay={startOfDay} selection={selection} handlers={handlers} />
        ),
        [tiles, startOfDay, selection, handlers],
    );

    useEffect(() => {
        if (isLoaded && openItemIndex >= 0) {
            listRef.current.scrollIndexIntoView({ index: openItemIndex, animated: false });
        }
    }, [isLoaded, openItemIndex]);

    function handleFocusRow(index, id) {
        loadThroughIndex(index);
        selection.focus(id);
        focusRow(listRef.current, index, id);
    }

    return (
        <View style={styles.fill}>
            <ListKeys
                readIds={readIds}
                columns={columnCount}
                selection={selection}
                actions={actions}
                onFocusRow={handleFocusRow}
            />
            <LegendList
                key={`${columnCount}/${fontScale}`}
                ref={listRef}
                recycleItems
                data={ids}
                extraData={startOfDay}
                keyExtractor={keyOf}
                renderItem={renderItem}
                numColumns={columnCount}
                estimatedItemSize={cellHeight}
                // Enlarged text makes cells taller, so they are measured.
                getFixedItemSize={fontScale > 1 ? undefined : () => cellHeight}
                initialScrollIndex={initialIndex > 0 && initialIndex < ids.length ? initialIndex : undefined}
                {...LIST_KEYBOARD_PROPS}
                onLoad={() => setIsLoaded(true)}
                onFirstVisibleItemChanged={({ index }) => scrollIndexCache.set(listKey, index)}
                onEndReached={loadNextPage}
                onEndReachedThreshold={4}
                style={styles.fill}
                contentContainerStyle={styles.content}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // The last row can scroll clear of the + button.
    content: { paddingLeft: 8, paddingRight: 8, paddingBottom: 88 },
});
