import Text from './text.js';

export default function ErrorText({ children, style }) {
    if (!children) return null;
    return (
        <Text kind="small" tone="danger" role="alert" aria-live="assertive" style={style}>
            {children}
        </Text>
    );
}
