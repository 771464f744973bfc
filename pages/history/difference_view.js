import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { inBrowser } from '../../components/browser.js';
import Button from '../../components/button.js';
import ErrorText from '../../components/error_text.js';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';
import MarkedText from './marked_text.js';
import { useRead } from './use_read.js';

const keyOf = (_, index) => String(index);

// A change of line breaks alone would be invisible. A block's own end stands for its last line break.
function visibleText({ kind, text }, isLast) {
    const shown = kind !== 'same' && !text.trim() ? text.replace(/\n/g, '¶\n') : text;
    return isLast ? shown.replace(/\n$/, '\u200b') : shown;
}

// Shows what going from `before` to `after` removes and adds. The labels say where each kind of text is.
export default function DifferenceView({ before, after, removedLabel, addedLabel }) {
    const styles = useStyles(makeStyles);
    const [folded, setFolded] = useState(true);
    const { value: blocks, error } = useRead(
        useCallback(async () => {
            const { comparePieces, toBlocks } = await import('./differences.js');
            return toBlocks(comparePieces(before, after), { folded });
        }, [before, after, folded]),
    );

    const renderBlock = ({ item: { isFold, pieces } }) =>
        isFold ? (
            <Button
                kind="plain"
                icon="unfold-more-horizontal"
                label="Show unchanged text"
                onPress={() => setFolded(false)}
            />
        ) : (
            <Text kind="body" selectable tabIndex={0} style={styles.block}>
                {pieces.map((piece, index) => (
                    <MarkedText key={index} kind={piece.kind}>
                        {visibleText(piece, index === pieces.length - 1)}
                    </MarkedText>
                ))}
            </Text>
        );

    return (
        <View style={styles.view}>
            <View style={styles.legend}>
                {before === after ? (
                    <Text kind="small" tone="quiet">
                        The two texts are the same.
                    </Text>
                ) : (
                    Object.entries({ removed: removedLabel, added: addedLabel }).map(([kind, label]) => (
                        <Text key={kind} kind="small">
                            <MarkedText kind={kind}>{label}</MarkedText>
                        </Text>
                    ))
                )}
            </View>
            <View style={styles.card}>
                <ErrorText style={styles.content}>{error}</ErrorText>
                {blocks && (
                    <LegendList
                        data={blocks}
                        keyExtractor={keyOf}
                        renderItem={renderBlock}
                        recycleItems={false}
                        estimatedItemSize={400}
                        style={styles.fill}
                        contentContainerStyle={styles.content}
                    />
                )}
            </View>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        fill: { flex: 1 },
        view: { flex: 1, paddingHorizontal: 16, gap: 12 },
        legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
        card: { flex: 1, borderRadius: 12, overflow: 'hidden', backgroundColor: theme.colors.card },
        content: { padding: 16 },
        block: {
            outlineColor: theme.colors.accent,
            outlineOffset: -1,
            ...(inBrowser && { unicodeBidi: 'plaintext' }),
        },
    });
