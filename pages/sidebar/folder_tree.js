import { LegendList } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { focusRow } from '../../components/focus_row.js';
import { LIST_KEYBOARD_PROPS } from '../../components/list_keyboard_props.js';
import { useGo, usePlace } from '../../components/use_go.js';
import { useStable } from '../../components/use_stable.js';
import { creationMenu, useCreate } from '../library/use_create.js';
import { useListActions } from '../library/use_list_actions.js';
import { useRowGestures } from '../library/use_row_gestures.js';
import TreeRow from './tree_row.js';
import { useTree } from './use_tree.js';
import { useTreeKeys } from './use_tree_keys.js';

const Row = memo(TreeRow);
const keyOf = ({ id }) => id;

export default function FolderTree() {
    const go = useGo();
    const listRef = useRef(null);
    const folderId = usePlace((place) => place.folderId);
    const { rows, toggle } = useTree(folderId);
    const [hasFocus, setHasFocus] = useState(false);
    const [isLoaded, setIsLoaded] = useState(false);
    const actions = useListActions();
    const create = useCreate();
    const gestures = useRowGestures({
        actions,
        idsFor: (id) => [id],
        firstItems: (id) => creationMenu(create, id),
    });
    const handlers = useStable({ ...gestures, toggle, open: go.folder });

    // Scrolls once per `folderId`, and not when expanding another folder shifts `currentIndex`.
    const currentIndex = rows.findIndex(({ id }) => id === folderId);
    const scrolledFolderId = useRef(null);
    useEffect(() => {
        if (!isLoaded || scrolledFolderId.current === folderId) return;
        scrolledFolderId.current = folderId;
        if (currentIndex >= 0) listRef.current.scrollIndexIntoView({ index: currentIndex, animated: false });
    }, [isLoaded, folderId, currentIndex]);

    const focusAt = (index) => rows[index] && focusRow(listRef.current, index, rows[index].id);
    useTreeKeys({ hasFocus, rows, toggle, focusAt, actions });

    const tabStop = currentIndex >= 0 ? folderId : rows[0]?.id;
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
                ref={listRef}
                recycleItems
                data={rows}
                extraData={tabStop}
                keyExtractor={keyOf}
                renderItem={renderItem}
                estimatedItemSize={44}
                onLoad={() => setIsLoaded(true)}
                {...LIST_KEYBOARD_PROPS}
                style={styles.fill}
            />
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
