import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 4;

// Starts fitted to the view, but no larger than its own size. A pinch or a double tap zooms.
export default function ZoomablePhoto({ photo: { uri, width, height } }) {
    const [layout, setLayout] = useState({ width: 0, height: 0 });
    const size = fitContainer(width / height, {
        width: Math.min(width, layout.width),
        height: Math.min(height, layout.height),
    });
    return (
        <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.container}>
            <ResumableZoom extendGestures maxScale={MAX_SCALE}>
                <Image accessible aria-label="The note's photo" source={{ uri }} style={size} />
            </ResumableZoom>
        </View>
    );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
