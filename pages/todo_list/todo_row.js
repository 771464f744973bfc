import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, useVault } from '../../components/app_context.js';
import IconButton from '../../components/icon_button.js';
import SwipeToDelete from '../../components/swipe_to_delete.js';
import Text from '../../components/text.js';
import Touchable from '../../components/touchable.js';
import { useStyles } from '../../theme/use_styles.js';
import { PADDED_COLUMN } from '../editor/column.js';
import DragHandle from './drag_handle.js';
import { heldField } from './held_fields.js';
import { makeRowStyles, tickIcon } from './row_styles.js';
import TodoField from './todo_field.js';

function TodoRow({ item, actions, drag, secret, isFound, onEditingChange }) {
    const row = useStyles(makeRowStyles);
    const styles = useStyles(makeStyles);
    const vault = useVault();
    const card = useRef(null);
    const tick = useRef(null);
    const { id, text, done } = item;
    const [isEditing, setEditing] = useState(() => Boolean(heldField(vault, id)));
    const isLifted = useStore(drag, (state) => state.item?.id === id);

    function openMenuAtPointer(event) {
        if (isEditing || event.nativeEvent.pointerType === 'touch') return;
        event.preventDefault();
        actions.openMenu(id, { x: event.clientX, y: event.clientY });
    }

    function finishEditing(outcome) {
        if (outcome === 'blank') actions.removeItem(id);
        if (outcome !== 'open') setEditing(false);
    }

    return (
        <View dataSet={{ todo: id }} style={[styles.row, isLifted && styles.lifted]}>
            <SwipeToDelete radius={12} enabled={!isEditing} onDelete={() => actions.removeItem(id)}>
                <View
                    ref={card}
                    onContextMenu={openMenuAtPointer}
                    style={[row.card, isFound && styles.found]}
                >
                    <IconButton
                        ref={tick}
                        role="checkbox"
                        label={text}
                        aria-checked={done}
                        icon={tickIcon(done)}
                        tone={done ? 'accent' : 'quiet'}
                        onPress={() => actions.toggleItem(item)}
                    />
                    {isEditing ? (
                        <TodoField
                            item={item}
                            secret={secret}
                            nextFocus={tick}
                            onInsertLines={(lines) => actions.insertItemsAfter(id, lines)}
                            onFocusChange={(isFocused) => onEditingChange(isFocused ? id : null)}
                            onFinish={finishEditing}
                        />
                    ) : (
                        <Touchable
                            filled
                            label={`Edit ${text}`}
                            onPress={() => setEditing(true)}
                            style={row.middle}
                        >
                            <Text style={[row.text, done && row.done]}>{text}</Text>
                        </Touchable>
                    )}
                    <DragHandle item={item} card={card} drag={drag} onPress={actions.openMenu} />
                </View>
            </SwipeToDelete>
        </View>
    );
}

export default memo(TodoRow);

const makeStyles = (theme) =>
    StyleSheet.create({
        row: { ...PADDED_COLUMN, paddingBottom: 12 },
        lifted: { opacity: 0 },
        found: {
            outlineStyle: 'solid',
            outlineWidth: 2,
            outlineOffset: -2,
            outlineColor: theme.colors.accent,
        },
    });
