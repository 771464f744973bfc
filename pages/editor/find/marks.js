import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MarkedBlock from './marked_block.js';
import Ruler from './ruler.js';

const BLOCK_LENGTH = 3000;
const MARKED_EACH_WAY = 150;

// Whole lines at a time, so that a new query lays out only the blocks whose marks change.
function splitIntoBlocks(text) {
    const blocks = [];
    for (let start = 0; start < text.length;) {
        const lineEnd = text.indexOf('\n', start + BLOCK_LENGTH);
        const end = lineEnd < 0 ? text.length : lineEnd;
        blocks.push({ start, end, text: text.slice(start, end) });
        start = end + 1;
    }
    return blocks;
}

// A text field can't highlight, so an invisible twin of its text lies behind it and carries the marks.
// While the user types, the twin `isStale` and hides until the next pause.
export default function Marks({ text, matches, current, request, isStale, onReveal }) {
    const blocks = useMemo(() => splitIntoBlocks(text), [text]);
    const revealed = useRef(null);
    const near = matches.slice(Math.max(0, current - MARKED_EACH_WAY), current + MARKED_EACH_WAY);
    const target = matches[current];

    function revealOnce(windowY) {
        if (revealed.current !== request) onReveal(windowY);
        revealed.current = request;
    }

    function draw(block, index) {
        const own = near.filter(({ start }) => start >= block.start && start <= block.end);
        const hasTarget = own.includes(target);
        return (
            <View key={index}>
                <MarkedBlock
                    text={block.text}
                    {...(own.length > 0 && { offset: block.start, matches: own, target })}
                />
                {hasTarget && (
                    <Ruler text={block.text.slice(0, target.end - block.start)} onMeasure={revealOnce} />
                )}
            </View>
        );
    }

    return (
        <View aria-hidden style={[styles.twin, isStale && styles.hidden]}>
            {blocks.filter(({ start }) => start <= near[near.length - 1].start).map(draw)}
        </View>
    );
}

const styles = StyleSheet.create({
    twin: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none', userSelect: 'none' },
    hidden: { opacity: 0 },
});
