// The id of the nearest folder above `id` that may be named, or null for the root. Beneath a locked folder
// that is the locked folder itself. Only that case reads the whole path, which is linear in the depth.
export function getParentFolderId(vault, id) {
    const parentId = vault.entry(id)?.parentId;
    if (!parentId) return null;
    const parent = vault.entry(parentId);
    if (parent && !parent.isLocked) return parentId;
    return vault.path(id).at(-1)?.id ?? null;
}
