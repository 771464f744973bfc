export function useQuickAdd() {
    return { canDictate: false };
}
