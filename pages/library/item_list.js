import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useVaultValue } from '../../components/app_context.js';
import { focusRow } from '../../components/focus_row.js';
import { useLayout } from '../../components/use_layout.js';
import ItemCell from './item_cell.js';
import ListKeys from './list_keys.js';
import { useCellHandlers } from './use_cell_handlers.js';

// A list's work at each change grows with its length, so it is handed rows only as the user nears them.
const FIRST_ROWS = 300;
const NARROWEST_TILE = 150;

const Cell = memo(ItemCell);
const keyOf = (id) => id;

function useTileColumns() {
    const { width, fontScale } = useWindowDimensions();
    const room = useLayout().panes === 1 ? width : 320;
    return Math.max(1, Math.floor((room - 16) / (NARROWEST_TILE * Math.max(1, fontScale * 0.8))));
}

export default function ItemList({ readIds, tiles, selection, actions }) {
    const list = useRef(null);
    const [reach, setReach] = useState(FIRST_ROWS);
    const ids = useVaultValue((vault) => readIds(vault).slice(0, reach));
    const tileColumns = useTileColumns();
    const columns = tiles ? tileColumns : 1;
    const handlers = useCellHandlers({ readIds, selection, actions });
    const renderItem = useCallback(
        ({ item }) => <Cell id={item} tile={tiles} selection={selection} handlers={handlers} />,
        [tiles, selection, handlers],
    );

    function focus(index, id) {
        if (index >= reach) setReach(index + FIRST_ROWS);
        selection.focus(id);
        focusRow(list.current, index, id);
    }

    return (
        <View style={styles.fill}>
            <ListKeys
                readIds={readIds}
                columns={columns}
                selection={selection}
                actions={actions}
                onFocusRow={focus}
            />
            <LegendList
                key={`${tiles}-${columns}`}
                ref={list}
                recycleItems
                data={ids}
                keyExtractor={keyOf}
                renderItem={renderItem}
                numColumns={columns}
                estimatedItemSize={tiles ? 188 : 76}
                onEndReached={() => ids.length === reach && setReach(reach * 2)}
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
