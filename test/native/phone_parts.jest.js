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

test('a late first answer about the network does not undo a newer change', async () => {
    const firstAnswer = Promise.resolve({ isConnected: false });
    getNetworkStateAsync.mockReturnValue(firstAnswer);
    const network = createNetwork();
    const [report] = addNetworkStateListener.mock.lastCall;
    const listener = jest.fn();
    network.subscribe(listener);

    report({ isConnected: true, isInternetReachable: false });
    await firstAnswer;
    expect(network.isOnline()).toBe(true);

    report({ isConnected: false });
    expect(network.isOnline()).toBe(false);
    expect(listener).toHaveBeenLastCalledWith(false);
});

test('an app state that is neither in use nor away counts as inactive', () => {
    const heard = [];
    lifecycle.subscribe((state) => heard.push(state));
    const [, report] = AppState.addEventListener.mock.lastCall;
    ['unknown', 'active', 'inactive', 'background'].forEach(report);
    expect(heard).toEqual(['inactive', 'active', 'inactive', 'background']);
});
