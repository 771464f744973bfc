export default function Cover() {
    return null;
}
