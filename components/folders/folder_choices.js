import { LegendList } from '@legendapp/list/react-native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeys } from '../use_keys.js';
import { focusedRow, focusRow } from '../focus_row.js';
import FolderChoice from './folder_choice.js';

export default function FolderChoices({ ids, onPress, style, ...rest }) {
    const list = useRef(null);
    const step = (by) => {
        const index = ids.indexOf(focusedRow()) + by;
        if (ids[index]) focusRow(list.current, index, ids[index]);
    };
    useKeys({ next: () => step(1), previous: () => step(-1) });
    return (
        <View style={[styles.list, style]}>
            <LegendList
                ref={list}
                recycleItems
                data={ids}
                keyExtractor={(id) => id}
                estimatedItemSize={48}
                renderItem={({ item }) => <FolderChoice id={item} onPress={onPress} />}
                style={styles.fill}
                {...rest}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { height: 264, flexShrink: 1, marginHorizontal: -8 },
    fill: { flex: 1 },
});
