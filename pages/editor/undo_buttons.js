import { StyleSheet, View } from 'react-native';
import { useStore } from '../../components/app_context.js';
import IconButton from '../../components/icon_button.js';

// Absent until there is something to undo, so a note that is only being read stays bare.
export default function UndoButtons({ writing, style }) {
    const canUndo = useStore(writing, (state) => state.canUndo);
    const canRedo = useStore(writing, (state) => state.canRedo);
    if (!canUndo && !canRedo) return null;
    return (
        <View style={[styles.buttons, style]}>
            <IconButton icon="undo" label="Undo typing" disabled={!canUndo} onPress={writing.undo} />
            <IconButton icon="redo" label="Redo typing" disabled={!canRedo} onPress={writing.redo} />
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: 2 } });
