export default function Commands() {
    return null;
}
