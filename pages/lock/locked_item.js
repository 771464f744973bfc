export default function LockedItem() {
    return null;
}
