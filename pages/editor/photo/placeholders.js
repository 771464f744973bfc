export const PHOTO_PLACEHOLDERS = {
    preparing: { icon: 'image-outline', message: 'Preparing the photo…' },
    downloading: { icon: 'cloud-download-outline', message: 'The photo is still downloading' },
    failed: { icon: 'image-broken-variant', message: "The photo can't be read on this device" },
};
