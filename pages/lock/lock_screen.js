export default function LockScreen() {
    return null;
}
