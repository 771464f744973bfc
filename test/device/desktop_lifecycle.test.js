import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLifecycle } from '../../device/desktop/lifecycle.js';

const MINUTE = 60_000;

function openWindow({ mock }) {
    mock.timers.enable({ apis: ['setInterval', 'Date'] });
    globalThis.window = new EventTarget();
    globalThis.document = Object.assign(new EventTarget(), { hidden: false, hasFocus: () => true });

    const lifecycle = createLifecycle();
    const heard = [];
    lifecycle.subscribe((state, { lateMs }) => heard.push(lateMs ? `${state} ${lateMs} ms ago` : state));
    return {
        lifecycle,
        heard,
        send: (type) => window.dispatchEvent(new Event(type, { cancelable: true })),
        wait(ms) {
            for (let left = ms; left > 0; left -= 1000) mock.timers.tick(1000);
        },
        setHidden(hidden) {
            document.hidden = hidden;
            document.dispatchEvent(new Event('visibilitychange'));
        },
    };
}

test('a hidden window is in the background at once', (context) => {
    const { heard, setHidden } = openWindow(context);
    setHidden(true);
    setHidden(false);
    assert.deepEqual(heard, ['background', 'active']);
});

test('an unfocused window goes to the background after 30 s, even with the mouse over it', (context) => {
    const { lifecycle, heard, send, wait } = openWindow(context);
    send('blur');
    wait(29_000);
    send('pointermove');
    assert.equal(lifecycle.state(), 'inactive');

    wait(1000);
    send('pointermove');
    assert.equal(lifecycle.state(), 'background');
    send('focus');
    assert.deepEqual(heard, ['inactive', 'background', 'active']);
});

test('a window goes to the background five minutes after its last input', (context) => {
    const { heard, send, wait } = openWindow(context);
    wait(4 * MINUTE);
    send('keydown');
    wait(5 * MINUTE - 1000);
    assert.deepEqual(heard, []);

    wait(1000);
    send('pointerdown');
    assert.deepEqual(heard, ['background', 'active']);
});

test('the first input after a sleep does not hide the time away', (context) => {
    const { heard, send } = openWindow(context);
    context.mock.timers.setTime(60 * MINUTE);
    send('pointermove');
    assert.deepEqual(heard, [`background ${55 * MINUTE} ms ago`, 'active']);
});

test('closing a window starts the save and asks first, only while text is unsaved', (context) => {
    const { lifecycle, send } = openWindow(context);
    const save = context.mock.fn();
    let hasUnsaved = false;
    const stopGuarding = lifecycle.guardUnload(() => hasUnsaved, save);
    const closesUnasked = () => send('beforeunload');

    assert.equal(closesUnasked(), true);
    hasUnsaved = true;
    assert.equal(closesUnasked(), false);
    stopGuarding();
    assert.equal(closesUnasked(), true);
    assert.equal(save.mock.callCount(), 1);
});
