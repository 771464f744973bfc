import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Text from '../../components/text.js';
import { useStyles } from '../../theme/use_styles.js';

const NAME = 'Foldaway';
// No two of these join into a ligature in the monospace face.
const NOISE = 'k7%x3@q9z$5';
const FRAME_MS = 50;
const FRAMES_A_LETTER = 2;
const LAST_FRAME = NAME.length * FRAMES_A_LETTER;

const noiseAt = (frame, length) =>
    Array.from(
        { length },
        (_, place) => NOISE[(frame * 7 + place * (frame + 3) + place ** 2) % NOISE.length],
    ).join('');

// The app's name, coming out of noise letter by letter.
export default function ScrambledName({ still }) {
    const styles = useStyles(makeStyles);
    const reducedMotion = useReducedMotion();
    const [frame, setFrame] = useState(still || reducedMotion ? LAST_FRAME : 0);
    const moving = frame < LAST_FRAME;

    useEffect(() => {
        if (!moving) return undefined;
        const start = performance.now();
        const advance = () =>
            setFrame(Math.min(LAST_FRAME, Math.round((performance.now() - start) / FRAME_MS)));
        const timer = setInterval(advance, FRAME_MS);
        return () => clearInterval(timer);
    }, [moving]);

    const settled = Math.floor(frame / FRAMES_A_LETTER);
    return (
        <Text role="heading" aria-label={NAME} maxFontSizeMultiplier={1.5} style={styles.name}>
            {NAME.slice(0, settled)}
            <Text tone="accent" style={styles.name}>
                {noiseAt(frame, NAME.length - settled)}
            </Text>
        </Text>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        name: { fontFamily: theme.fonts.mono, fontSize: 20, lineHeight: 28, letterSpacing: 1.2 },
    });
