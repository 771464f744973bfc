import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useParts } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Card from '../../components/card.js';
import Text from '../../components/text.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useStyles } from '../../theme/use_styles.js';

// Room for a number and the longest word, of eight letters.
const WORD_WIDTH = 100;

export default function PhraseCard({ phrase }) {
    const styles = useStyles(makeStyles);
    const { clipboard } = useParts();
    const dialogs = useDialogs();
    const { fontScale } = useWindowDimensions();

    async function copy() {
        await clipboard.copy(phrase);
        dialogs.toast('Recovery phrase copied');
    }

    return (
        <Card title="Recovery phrase">
            <View role="list" aria-label="Recovery phrase" style={styles.words}>
                {phrase.split(' ').map((word, index) => (
                    <View
                        key={index}
                        role="listitem"
                        style={[styles.item, { width: WORD_WIDTH * fontScale }]}
                    >
                        <Text kind="detail" style={[styles.number, { width: 18 * fontScale }]}>
                            {index + 1}
                        </Text>
                        <Text style={styles.word}>{word}</Text>
                    </View>
                ))}
            </View>
            <Button kind="plain" icon="content-copy" label="Copy" onPress={() => dialogs.attempt(copy)} />
        </Card>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        words: {
            paddingVertical: 8,
            flexDirection: 'row',
            flexWrap: 'wrap',
            gap: 8,
            columnGap: 2,
        },
        // `minWidth` caps the grid at four columns, so the 24 words always fill whole rows.
        item: { minWidth: '24%', flexGrow: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
        number: { textAlign: 'right' },
        word: { fontFamily: theme.fonts.mono, fontSize: 15 },
    });
