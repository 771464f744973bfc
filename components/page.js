import { ScrollView, StyleSheet, View } from 'react-native';
import Header from './header.js';
import { useGo } from './use_go.js';

// A header over a column of readable width. Pass `scroll={false}` when the content is a list of its own.
export default function Page({ title, back = true, onBack, actions, scroll = true, children }) {
    const go = useGo();
    return (
        <View style={styles.fill}>
            <View style={styles.column}>
                <Header title={title} onBack={back ? (onBack ?? go.back) : undefined}>
                    {actions}
                </Header>
            </View>
            {scroll ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.column, styles.content]}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.column, styles.fill]}>{children}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
    content: { padding: 16, paddingTop: 8, gap: 12 },
});
