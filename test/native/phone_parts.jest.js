import { Directory, File, Paths } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { createBlobs } from '../../device/phone/blobs.js';
import { lifecycle } from '../../device/phone/lifecycle.js';
import { createNetwork } from '../../device/phone/network.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const bytes = (...values) => new Uint8Array(values);

afterEach(() => {
    const folder = new Directory(Paths.document, 'photos');
    if (folder.exists) folder.delete();
});

test('photo bytes are stored, replaced, listed and removed', async () => {
    const blobs = createBlobs();
    expect(await blobs.list()).toEqual([]);
    await blobs.put('a', bytes(1, 2, 3));
    await blobs.put('a', bytes(4));
    await blobs.put('b', bytes(5));
    await blobs.remove('b');
    await blobs.remove('never-stored');

    expect([...(await blobs.get('a'))]).toEqual([4]);
    expect(await blobs.get('b')).toBeNull();
    expect(await blobs.list()).toEqual(['a']);
});

test('a write that fails halfway keeps the old photo, and its remains are cleared', async () => {
    const blobs = createBlobs();
    await blobs.put('a', bytes(1, 2, 3));
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeHalf() {
        write.call(this, bytes(7));
        throw new Error('No space left');
    });

    await expect(blobs.put('a', bytes(7, 8))).rejects.toThrow('No space left');
    expect([...(await blobs.get('a'))]).toEqual([1, 2, 3]);
    expect(await blobs.list()).toEqual(['a']);
    expect(new Directory(Paths.document, 'photos').list()).toHaveLength(1);
});

const WIFI = { type: 'WIFI', isConnected: true };
const DISCONNECTED = { type: 'NONE', isConnected: false };

function startNetwork(initialState) {
    const initialization = Promise.resolve(initialState);
    getNetworkStateAsync.mockReturnValue(initialization);
    const network = createNetwork();
    const [emitState] = addNetworkStateListener.mock.lastCall;
    return { network, emitState, initialization };
}

test('a late initial network state does not overwrite a newer event', async () => {
    const { network, emitState, initialization } = startNetwork(DISCONNECTED);
    emitState(WIFI);
    await initialization;
    expect(network.isOnline()).toBe(true);
});

test('a network without internet access counts as online', async () => {
    const { network, initialization } = startNetwork({ ...WIFI, isInternetReachable: false });
    await initialization;
    expect(network.isOnline()).toBe(true);
});

test('network listeners are notified only when connectivity or the network type changes', async () => {
    const { network, emitState, initialization } = startNetwork(WIFI);
    await initialization;
    const listener = jest.fn();
    network.subscribe(listener);

    emitState({ ...WIFI });
    emitState({ type: 'CELLULAR', isConnected: true });
    emitState(DISCONNECTED);

    expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('an app state that is neither in use nor away counts as inactive', () => {
    const heard = [];
    lifecycle.subscribe((state) => heard.push(state));
    const [, report] = AppState.addEventListener.mock.lastCall;
    ['unknown', 'active', 'inactive', 'background'].forEach(report);
    expect(heard).toEqual(['inactive', 'active', 'inactive', 'background']);
});
