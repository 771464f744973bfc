import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import Text from './text.js';

export default function ErrorText({ children, style }) {
    // iOS has no live regions.
    useEffect(() => {
        if (children && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(String(children));
    }, [children]);

    if (!children) return null;
    return (
        <Text kind="small" tone="danger" role="alert" aria-live="assertive" style={style}>
            {children}
        </Text>
    );
}
