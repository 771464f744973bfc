import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import TwinText from './twin_text.js';

// Lays out the text up to a match, and reports where in the window its last line ends.
export default function Ruler({ text, onMeasure }) {
    const ruler = useRef(null);
    useEffect(() => onMeasure(ruler.current.getBoundingClientRect().bottom));
    return (
        <TwinText ref={ruler} style={styles.ruler}>
            {text}
        </TwinText>
    );
}

const styles = StyleSheet.create({ ruler: { position: 'absolute', top: 0, left: 0, right: 0 } });
