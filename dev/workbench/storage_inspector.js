import { useState } from 'react';
import { useTheme } from '../../theme/use_theme.js';

// Shows a stand-in's stored `value` as JSON, to verify that it contains no locked text.
export default function StorageInspector({ label, value }) {
    const { colors, fonts } = useTheme();
    const [isOpen, setOpen] = useState(false);
    return (
        <details
            onToggle={(event) => setOpen(event.target.open)}
            style={{ color: colors.quiet, font: `13px ${fonts.regular}` }}
        >
            <summary style={{ cursor: 'pointer', padding: '4px 0' }}>{label}</summary>
            {isOpen && (
                <pre
                    role="figure"
                    aria-label={label}
                    tabIndex={0}
                    style={{ maxHeight: 240, overflow: 'auto' }}
                >
                    {JSON.stringify(value, null, 1)}
                </pre>
            )}
        </details>
    );
}
