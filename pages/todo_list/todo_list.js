export default function TodoList() {
    return null;
}
