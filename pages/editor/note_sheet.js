import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { useStyles } from '../../theme/use_styles.js';
import { PADDED_COLUMN } from './column.js';
import Marks from './find/marks.js';
import Ruler from './find/ruler.js';
import NoteField from './note_field.js';
import StatusLine from './status_line.js';
import { useKeyboardResize } from './use_keyboard_resize.js';

const SCROLL_MARGIN = 52;

// The part of a note that scrolls. The children go between the title and the body.
export default function NoteSheet({ writing, marks, secret, children }) {
    const styles = useStyles(makeStyles);
    const frame = useRef(null);
    const scroller = useRef(null);
    const sheet = useRef(null);
    const titleInput = useRef(null);
    const bodyInput = useRef(null);
    const hasScrolled = useRef(false);
    const scrollIndex = useStore(writing, (state) => state.scrollIndex);

    const scrollTo = useCallback((y) => {
        hasScrolled.current = true;
        scroller.current.scrollTo({ y: Math.max(0, y), animated: false });
    }, []);

    function restoreScrollOffset() {
        if (!hasScrolled.current && writing.scrollY() > 0) scrollTo(writing.scrollY());
    }

    function handleScroll({ nativeEvent }) {
        hasScrolled.current = true;
        writing.noteScroll(nativeEvent.contentOffset.y);
    }

    const scrollIntoView = useCallback(
        (windowY) => {
            const { top, bottom, height } = frame.current.getBoundingClientRect();
            hasScrolled.current = true;
            if (windowY > top + SCROLL_MARGIN && windowY < bottom - SCROLL_MARGIN) return;
            scrollTo(windowY - sheet.current.getBoundingClientRect().top - height / 3);
        },
        [scrollTo],
    );

    // Neither phone scrolls to a caret that the keyboard has just covered until the first keystroke.
    const handleLayout = useKeyboardResize(() => {
        if (bodyInput.current.isFocused()) writing.setScrollIndex(writing.getBodyCaretIndex());
    });

    function scrollToCaret(windowY) {
        scrollIntoView(windowY);
        writing.setScrollIndex(null);
    }

    const focusBody = () => writing.place('body', { start: 0 });
    const focusTitle = () => writing.place('title', { start: writing.getState().title.length });

    return (
        <View ref={frame} collapsable={false} onLayout={handleLayout} style={styles.frame}>
            <ScrollView
                ref={scroller}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={handleScroll}
                onContentSizeChange={restoreScrollOffset}
                style={styles.scroller}
                contentContainerStyle={styles.grow}
            >
                <View ref={sheet} collapsable={false} style={styles.sheet}>
                    <NoteField
                        writing={writing}
                        field="title"
                        inputRef={titleInput}
                        label="Title"
                        placeholder="Title"
                        enterKeyHint="next"
                        secret={secret}
                        onReturn={focusBody}
                        onExitDown={focusBody}
                        style={styles.title}
                    />
                    <StatusLine writing={writing} />
                    {children}
                    <View style={styles.grow}>
                        {marks && <Marks {...marks} onReveal={scrollIntoView} />}
                        {scrollIndex !== null && (
                            <Ruler
                                text={writing.getState().body.slice(0, scrollIndex)}
                                onMeasure={scrollToCaret}
                            />
                        )}
                        <NoteField
                            writing={writing}
                            field="body"
                            inputRef={bodyInput}
                            label="Note text"
                            placeholder="Start writing"
                            secret={secret}
                            onExitUp={focusTitle}
                            style={styles.body}
                        />
                    </View>
                </View>
            </ScrollView>
        </View>
    );
}

const makeStyles = (theme) =>
    StyleSheet.create({
        frame: { flex: 1 },
        grow: { flexGrow: 1 },
        scroller: { ...(inBrowser && { scrollPaddingBottom: SCROLL_MARGIN }) },
        sheet: { ...PADDED_COLUMN, flexGrow: 1, paddingTop: 8, gap: 12 },
        title: { ...theme.text.heading, color: theme.colors.accent },
        body: {
            ...theme.text.body,
            position: 'relative',
            flexGrow: 1,
            flexShrink: 0,
            paddingBottom: SCROLL_MARGIN,
        },
    });
