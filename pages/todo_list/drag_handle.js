import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { inBrowser, swallowClick } from '../../components/browser.js';
import IconButton from '../../components/icon_button.js';
import { useStable } from '../../components/use_stable.js';

// Less than it takes to start a scroll or a swipe, so that the handle always wins.
const LIFT_DISTANCE = 4;

function createGesture(drag, { startDrag }) {
    // An object, because the worklets Babel plugin copies the variables that gesture callbacks capture.
    const pointer = { startY: 0 };
    return Gesture.Pan()
        .runOnJS(true)
        .minDistance(LIFT_DISTANCE)
        .onBegin(({ absoluteY }) => (pointer.startY = absoluteY))
        .onStart(() => startDrag(pointer.startY))
        .onUpdate(({ absoluteY }) => drag.move(absoluteY))
        .onEnd((_, completed) => {
            if (completed) swallowClick();
            drag.drop(completed);
        });
}

// Dragging moves the to-do. A press opens a menu that does the same.
export default function DragHandle({ item, card, drag, onPress }) {
    const button = useRef(null);
    const handlers = useStable({
        startDrag(pointerY) {
            // The list reorders its elements around the focused one, and a moved element loses the pointer.
            if (inBrowser) button.current.focus({ preventScroll: true });
            drag.lift(item, card.current, pointerY);
        },
    });
    const [gesture] = useState(() => createGesture(drag, handlers));
    return (
        <GestureDetector gesture={gesture} enableContextMenu>
            <View collapsable={false}>
                <IconButton
                    ref={button}
                    icon="drag-horizontal-variant"
                    label={`Move or delete ${item.text}`}
                    aria-haspopup="menu"
                    onPress={() => onPress(item.id, button.current.getBoundingClientRect())}
                    style={styles.handle}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ handle: { ...(inBrowser && { cursor: 'grab' }) } });
