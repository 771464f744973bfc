import { LIMITS } from '../../vault/limits.js';
import { computeSha256 } from '../digest.js';
import { readAllBytes } from '../input/bytes.js';
import { isAvailableImage, isImage } from '../readers/attachments.js';
import { isCancellation } from '../scheduler.js';

async function convertToPhoto(parts, { name, file }, exportedPhoto) {
    const bytes = await readAllBytes(file);
    // An unmodified photo from a Foldaway export has no metadata, and encoding it again would only lose detail.
    if (exportedPhoto && exportedPhoto.digest === (await computeSha256(parts, bytes))) {
        return { bytes, width: exportedPhoto.width, height: exportedPhoto.height };
    }
    return parts.photos.prepare({ bytes, name });
}

async function listImagesInOrder(note) {
    const images = note.attachments.filter(isAvailableImage);
    const firstImage = await note.findFirstImage?.();
    return firstImage ? [firstImage, ...images.filter((image) => image !== firstImage)] : images;
}

function getDefaultReason(attachment) {
    if (!attachment.file) return 'missing from the export';
    return isImage(attachment) ? 'a note holds one photo' : 'not a photo';
}

// Returns {photo, omittedFiles}: the first image of `note` that this device can decode, and every other
// attachment with the user-facing reason that it was omitted.
export async function selectPhoto(parts, note) {
    const failureReasons = new Map();
    const listOmitted = (selected) =>
        note.attachments
            .filter((attachment) => attachment !== selected)
            .map((attachment) => ({
                ...attachment,
                reason: attachment.reason ?? failureReasons.get(attachment) ?? getDefaultReason(attachment),
            }));

    for (const image of await listImagesInOrder(note)) {
        if (image.file.size > LIMITS.photoFileSize) {
            failureReasons.set(image, 'too large for a photo');
            continue;
        }
        try {
            const photo = await convertToPhoto(parts, image, note.origin?.photo);
            return { photo, omittedFiles: listOmitted(image) };
        } catch (error) {
            if (isCancellation(error)) throw error;
            failureReasons.set(image, "a picture that this device can't read");
        }
    }
    return { photo: null, omittedFiles: listOmitted(null) };
}
