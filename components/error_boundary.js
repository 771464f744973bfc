import { Component } from 'react';
import Button from './button.js';
import EmptyState from './empty_state.js';

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component {
    state = { failed: false };

    static getDerivedStateFromError() {
        return { failed: true };
    }

    render() {
        const { onBack, children } = this.props;
        if (!this.state.failed) return children;
        const retry = () => this.setState({ failed: false });
        const leave = () => {
            onBack();
            retry();
        };
        return (
            <EmptyState
                icon="alert-circle-outline"
                message="This screen couldn't be shown"
                detail="Everything that was saved is safe."
            >
                <Button label="Try again" onPress={retry} />
                {onBack && <Button kind="plain" label="Back" onPress={leave} />}
            </EmptyState>
        );
    }
}
