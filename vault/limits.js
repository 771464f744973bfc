const MB = 1024 * 1024;

// Lengths count characters; sizes count bytes.
export const LIMITS = {
    folderNameLength: 100,
    titleLength: 200,
    itemLength: 500,
    bodySize: 2 * MB,
    sealedSize: 8 * MB,
    photoFileSize: 100 * MB,
    photoPixels: 250_000_000,
    importSize: 2048 * MB,
    searchResults: 200,
    daysUntilPurge: 30,
};
