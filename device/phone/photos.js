import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { Refusal } from '../../vault/refusal.js';
import { checkFileSize, JPEG_QUALITY, preparePhoto, storedSize } from '../photo_rules.js';
import { hasTransparency, overWhite } from './transparency.js';

const WORK_FOLDER = 'PhotoWork';
const CACHE_FOLDERS = [WORK_FOLDER, 'ImagePicker', 'ImageManipulator'];
const OPAQUE_TYPES = ['jpg', 'bmp'];
const THUMBNAIL_EDGE = 256;
let filesMade = 0;

// The picker and the manipulator work only on readable files. Each is deleted as soon as it has been read.
async function usingFile(file, work) {
    try {
        return await work(file);
    } finally {
        if (file.exists) file.delete();
    }
}

// A crash can still leave one behind.
function sweepCache() {
    for (const name of CACHE_FOLDERS) {
        const folder = new Directory(Paths.cache, name);
        if (folder.exists) folder.delete();
    }
}

async function render(context) {
    try {
        return await context.renderAsync();
    } finally {
        context.release();
    }
}

const decode = (bytes) =>
    usingFile(new File(Paths.cache, WORK_FOLDER, `photo_${filesMade++}`), (file) => {
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        return render(ImageManipulator.manipulate(file.uri));
    });

async function encode(picture, size, options) {
    const resized = await render(ImageManipulator.manipulate(picture).resize(size));
    try {
        const { uri } = await resized.saveAsync(options);
        return await usingFile(new File(uri), (file) => file.bytes());
    } finally {
        resized.release();
    }
}

async function redraw(bytes, type) {
    const picture = await decode(bytes);
    const asPng = (size) => encode(picture, size, { format: SaveFormat.PNG });
    try {
        const size = storedSize(picture);
        // Reading every pixel in JavaScript takes seconds, so a thumbnail spares opaque screenshots the wait.
        if (
            !OPAQUE_TYPES.includes(type) &&
            hasTransparency(await asPng(storedSize(picture, THUMBNAIL_EDGE)))
        ) {
            return await redraw(overWhite(await asPng(size)), 'bmp');
        }
        return {
            bytes: await encode(picture, size, { format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
            ...size,
        };
    } finally {
        picture.release();
    }
}

const prepare = (file) => preparePhoto(file, redraw);

async function pick() {
    // Android's photo picker needs no permission.
    if (Platform.OS === 'ios' && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
        throw new Refusal('photo_access', 'Allow photo access in Settings to attach photos');
    }
    const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        quality: 1,
    });
    if (canceled) return null;
    const name = assets[0].fileName ?? 'Photo';
    const bytes = await usingFile(new File(assets[0].uri), (file) => {
        checkFileSize({ name, size: file.size });
        return file.bytes();
    });
    return () => prepare({ bytes, name });
}

// `pick` hands over an offer: a function that prepares the chosen photo. Phones take no drops or pastes.
export function createPhotos({ codec }) {
    sweepCache();
    return {
        pick,
        prepare,
        show: (bytes) => ({ uri: `data:image/jpeg;base64,${codec.toBase64(bytes)}`, release() {} }),
        receive: null,
    };
}
