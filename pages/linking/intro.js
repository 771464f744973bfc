import { StyleSheet, View } from 'react-native';
import Icon from '../../components/icon.js';
import Text from '../../components/text.js';

export default function Intro({ icon, tone = 'accent', title, children }) {
    return (
        <View style={styles.intro}>
            <Icon name={icon} size={44} tone={tone} />
            <Text kind="title" role="heading" aria-level={2} style={[styles.words, styles.title]}>
                {title}
            </Text>
            <Text tone="quiet" style={styles.words}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { paddingVertical: 12, alignItems: 'center', gap: 10 },
    title: { fontSize: 20, lineHeight: 26 },
    words: { maxWidth: 440, textAlign: 'center' },
});
