import { View } from 'react-native';
import Header from '../../components/header.js';
import { useGo } from '../../components/use_go.js';
import { useLayout } from '../../components/use_layout.js';
import { COLUMN } from './column.js';

// Beside its list, an item needs no Back button.
export default function ItemHeader({ children }) {
    const go = useGo();
    const { panes } = useLayout();
    return (
        <View style={COLUMN}>
            <Header onBack={panes === 1 ? go.back : undefined}>{children}</Header>
        </View>
    );
}
