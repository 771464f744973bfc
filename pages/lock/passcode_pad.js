import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSession, useStore } from '../../components/app_context.js';
import Text from '../../components/text.js';
import { useInFront } from '../../components/use_in_front.js';
import CodeDots from './code_dots.js';
import { formatWait } from './format_wait.js';
import PadKeyboard from './pad_keyboard.js';
import PadKeys from './pad_keys.js';
import { useCodeEntry } from './use_code_entry.js';

const shift = (translateX) => ({ transform: [{ translateX }] });
const SHAKE = {
    animationName: { '20%': shift(-10), '45%': shift(8), '70%': shift(-4), '100%': shift(0) },
    animationDuration: 320,
};

// Takes a code and hands it to `submit`, which refuses it by throwing. A lockout stops every pad but one
// that takes a code which `isNew`.
export default function PasscodePad({ prompt = 'Enter your passcode', isNew, inDialog, submit }) {
    const waitSeconds = useStore(useSession().passcode, (state) => (isNew ? 0 : state.waitSeconds));
    const waiting = waitSeconds > 0;
    const entry = useCodeEntry(submit, waiting);
    const inFront = useInFront();
    const still = useReducedMotion();
    const ref = useRef(null);

    let line = { tone: 'quiet', 'aria-live': 'polite', children: prompt };
    if (entry.error) line = { tone: 'danger', role: 'alert', children: entry.error };
    if (waiting) {
        line = { tone: 'danger', role: 'timer', children: `Too many tries. Wait ${formatWait(waitSeconds)}` };
    }

    return (
        <View
            ref={ref}
            role="group"
            aria-label="Passcode"
            tabIndex={-1}
            dataSet={{ firstFocus: true }}
            style={[styles.pad, entry.busy && styles.busy]}
        >
            <Animated.View style={Boolean(entry.error) && !still && SHAKE}>
                <Text key={line.role} style={styles.line} {...line} />
            </Animated.View>
            <View style={styles.dots}>
                <CodeDots count={entry.code.length} busy={entry.busy} />
            </View>
            <PadKeys
                inDialog={inDialog}
                disabled={waiting}
                onDigit={entry.type}
                onErase={entry.erase}
                onSubmit={entry.enter}
            />
            {inFront && <PadKeyboard entry={entry} padRef={ref} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pad: { alignItems: 'center', outlineStyle: 'solid', outlineWidth: 0 },
    busy: { pointerEvents: 'none' },
    line: { textAlign: 'center', fontVariant: ['tabular-nums'] },
    dots: { marginTop: 16, marginBottom: 24 },
});
