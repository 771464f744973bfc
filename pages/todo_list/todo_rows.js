import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, useVaultValue } from '../../components/app_context.js';
import EmptyState from '../../components/empty_state.js';
import { LIST_KEYBOARD_PROPS } from '../../components/list_keyboard_props.js';
import { useStable } from '../../components/use_stable.js';
import { PADDED_COLUMN } from '../editor/column.js';
import { useKeyboardResize } from '../editor/use_keyboard_resize.js';
import { createDrag, withItemAt } from './drag.js';
import LiftedCard from './lifted_card.js';
import ProgressStrip from './progress_strip.js';
import TodoRow from './todo_row.js';
import { useHideDone } from './use_hide_done.js';
import { useRowActions } from './use_row_actions.js';

const NOTHING_YET = {
    icon: 'format-list-checks',
    message: 'Nothing to do yet',
    detail: 'Type an item above, or paste a whole list.',
};
const ALL_DONE = {
    icon: 'check-all',
    message: 'All done',
    detail: 'Turn off “Hide done” to see the ticked items.',
};

const keyOf = (item) => item.id;

export default function TodoRows({ listId, at, adding, secret }) {
    const frame = useRef(null);
    const list = useRef(null);
    const editedId = useRef(null);
    const all = useVaultValue((vault) => vault.items(listId));
    const [hidesDone] = useHideDone(listId);
    const parkedId = useStore(adding, (state) => state.parkedId);
    const foundId = at?.itemId;
    const items = useMemo(
        () => all.filter(({ id, done }) => id !== parkedId && (!done || !hidesDone || id === foundId)),
        [all, hidesDone, parkedId, foundId],
    );

    const views = useStable({
        getList: () => list.current,
        getFrame: () => frame.current,
        setEditedId: (id) => (editedId.current = id),
        // Waits a frame, for the list to take in the change that led here.
        reveal: (id) =>
            requestAnimationFrame(() => {
                const index = list.current?.getState().data.findIndex((item) => item.id === id);
                if (index >= 0) list.current.scrollIndexIntoView({ index, animated: false });
            }),
    });
    const actions = useRowActions(listId, items, views);
    const [drag] = useState(() => createDrag({ ...views, onDrop: actions.moveTo }));
    const lifted = useStore(drag);
    const data = useMemo(() => withItemAt(items, lifted.item?.id, lifted.index), [items, lifted]);
    const keptMounted = useMemo(() => (lifted.item ? { keys: [lifted.item.id] } : undefined), [lifted.item]);

    const lastAddedId = useStore(adding, (state) => state.lastAddedId);
    const [addedEarlier] = useState(lastAddedId);
    useEffect(
        () => void (lastAddedId !== addedEarlier && views.reveal(lastAddedId)),
        [views, lastAddedId, addedEarlier],
    );
    useEffect(() => void (at && views.reveal(at.itemId)), [views, at]);
    const handleLayout = useKeyboardResize(() => views.reveal(editedId.current));

    const renderItem = useCallback(
        ({ item }) => (
            <TodoRow
                item={item}
                actions={actions}
                drag={drag}
                secret={secret}
                isFound={item.id === foundId}
                onEditingChange={views.setEditedId}
            />
        ),
        [actions, drag, secret, foundId, views],
    );
    const header = useMemo(
        () => (
            // On web the list's header is a block element, in which alignSelf has no effect.
            <View>
                <View style={PADDED_COLUMN}>
                    <ProgressStrip listId={listId} />
                </View>
            </View>
        ),
        [listId],
    );

    return (
        <View ref={frame} collapsable={false} tabIndex={-1} onLayout={handleLayout} style={styles.frame}>
            <LegendList
                ref={list}
                data={data}
                extraData={renderItem}
                keyExtractor={keyOf}
                renderItem={renderItem}
                recycleItems={false}
                alwaysRender={keptMounted}
                estimatedItemSize={68}
                drawDistance={140}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <EmptyState {...(all.some((item) => item.done) ? ALL_DONE : NOTHING_YET)} />
                }
                {...LIST_KEYBOARD_PROPS}
                style={styles.fill}
            />
            {lifted.item && <LiftedCard item={lifted.item} box={lifted.box} top={drag.top} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
