export default function LinkHandler() {
    return null;
}
