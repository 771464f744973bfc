import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVault } from '../../components/app_context.js';
import { focusedRow, focusRow } from '../../components/focus_row.js';
import { useGo, usePlace } from '../../components/use_go.js';
import { useKeys } from '../../components/use_keys.js';
import { useStable } from '../../components/use_stable.js';
import { itemKeys } from '../library/item_menu.js';
import { creationMenu, useCreate } from '../library/use_create.js';
import { useListActions } from '../library/use_list_actions.js';
import { useRowGestures } from '../library/use_row_gestures.js';
import TreeRow from './tree_row.js';
import { useTree } from './use_tree.js';

const Row = memo(TreeRow);
const keyOf = ({ id }) => id;

export default function FolderTree() {
    const vault = useVault();
    const go = useGo();
    const list = useRef(null);
    const folderId = usePlace((place) => place.folderId);
    const { rows, toggle } = useTree(folderId);
    const [hasFocus, setHasFocus] = useState(false);
    const actions = useListActions();
    const create = useCreate();
    const gestures = useRowGestures({
        actions,
        idsFor: (id) => [id],
        firstItems: (id) => creationMenu(create, id),
    });
    const handlers = useStable({ ...gestures, toggle, open: go.folder });

    const showCurrent = useEffectEvent(() => {
        const index = rows.findIndex(({ id }) => id === folderId);
        if (index >= 0) list.current?.scrollIndexIntoView({ index, animated: false });
    });
    useEffect(() => showCurrent(), [folderId]);

    const focusAt = (index) => rows[index] && focusRow(list.current, index, rows[index].id);
    const onRow = (work) => () => {
        const index = rows.findIndex(({ id }) => id === focusedRow());
        return index >= 0 && void work(rows[index], index);
    };
    const isOpenBranch = ({ id, expanded }) => expanded && vault.subfolders(id).length > 0;
    useKeys(
        hasFocus
            ? {
                  next: onRow((_, index) => focusAt(index + 1)),
                  previous: onRow((_, index) => focusAt(index - 1)),
                  first: onRow(() => focusAt(0)),
                  last: onRow(() => focusAt(rows.length - 1)),
                  inward: onRow((row, index) =>
                      isOpenBranch(row) ? focusAt(index + 1) : row.expanded || toggle(row.id),
                  ),
                  outward: onRow((row) =>
                      isOpenBranch(row)
                          ? toggle(row.id)
                          : focusAt(rows.findIndex(({ id }) => id === vault.entry(row.id).parentId)),
                  ),
                  ...itemKeys(actions, focusedRow),
              }
            : {},
    );

    const tabStop = rows.some(({ id }) => id === folderId) ? folderId : rows[0]?.id;
    const renderItem = useCallback(
        ({ item }) => <Row {...item} isTabStop={item.id === tabStop} handlers={handlers} />,
        [handlers, tabStop],
    );

    if (rows.length === 0) return <View style={styles.fill} />;
    return (
        <View
            role="tree"
            aria-label="Folders"
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
            style={styles.fill}
        >
            <LegendList
                ref={list}
                recycleItems
                data={rows}
                extraData={tabStop}
                keyExtractor={keyOf}
                renderItem={renderItem}
                estimatedItemSize={44}
                style={styles.fill}
            />
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
