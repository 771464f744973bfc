import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createPhotos } from '../../device/phone/photos.js';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('image-meta', () => ({ imageMeta: () => ({ type: 'jpg', width: 4000, height: 3000 }) }));

const PICKED_BYTES = [9, 9, 9];
const ENCODED_BYTES = [1, 2, 3];

function createCacheFile(directoryName, bytes) {
    const file = new File(Paths.cache, directoryName, 'photo.jpg');
    file.create({ intermediates: true });
    file.write(new Uint8Array(bytes));
    return { uri: file.uri };
}

const listFiles = (directory) =>
    directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry.uri]));

const image = {
    width: 4000,
    height: 3000,
    saveAsync: jest.fn(async () => createCacheFile('ImageManipulator', ENCODED_BYTES)),
    release() {},
};
const context = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(async () => image), release() {} };

async function pickPhoto() {
    const preparePhoto = await createPhotos({}).pick();
    return preparePhoto();
}

beforeEach(() => {
    jest.clearAllMocks();
    ImageManipulator.manipulate.mockReturnValue(context);
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockImplementation(async () => ({
        canceled: false,
        assets: [createCacheFile('ImagePicker', PICKED_BYTES)],
    }));
});

test('a picked photo is encoded as a 2048 px JPEG of quality 0.8', async () => {
    const { bytes } = await pickPhoto();
    expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1536 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect([...bytes]).toEqual(ENCODED_BYTES);
});

test('attaching a photo leaves no file in the cache', async () => {
    await pickPhoto();
    expect(listFiles(Paths.cache)).toEqual([]);
});

test('a photo that fails to decode leaves no file in the cache', async () => {
    context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
    await expect(pickPhoto()).rejects.toThrow('This JPEG file may be damaged');
    expect(listFiles(Paths.cache)).toEqual([]);
});

test('cache files left by a crash are deleted at launch', () => {
    createCacheFile('ImagePicker', PICKED_BYTES);
    createCacheFile('ImageManipulator', PICKED_BYTES);
    createPhotos({});
    expect(listFiles(Paths.cache)).toEqual([]);
});

if (Platform.OS === 'ios') {
    test('denied photo access is reported with a pointer to Settings', async () => {
        requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
        await expect(pickPhoto()).rejects.toThrow('Allow photo access in Settings to attach photos');
    });
} else {
    test("Android's photo picker opens without a permission request", async () => {
        await pickPhoto();
        expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    });
}
