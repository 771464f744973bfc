export async function openAtMatch(vault, go, id, query) {
    const { at } = await vault.describeMatch(id, query);
    go.item(id, { at });
}
