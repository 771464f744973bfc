import { useStore } from '../../../components/app_context.js';
import { favoritesLayout, todoLayout } from '../../../extensions/widgets/ios_layouts.js';
import Panel from '../panel.js';
import StorageInspector from '../storage_inspector.js';
import { compileLayout } from './swift_ui.js';

const WIDGETS = [
    { label: 'Small widget', width: 158, renderLayout: compileLayout(todoLayout) },
    { label: 'Medium widget', width: 338, renderLayout: compileLayout(favoritesLayout) },
];

// Renders the layouts that ship to iOS with the content in widget storage.
export default function Widgets({ phoneSystem, colorScheme }) {
    const content = useStore(phoneSystem, (state) => state.widgetContent);

    function openTargetUrl(event) {
        const url = event.target.closest('[data-url]')?.dataset.url;
        if (url) phoneSystem.openUrl(url);
    }

    return (
        <Panel title="Widget stand-ins">
            <div style={styles.wallpaper}>
                {WIDGETS.map(({ label, width, renderLayout }) => (
                    <div
                        key={label}
                        role="group"
                        aria-label={label}
                        onClick={openTargetUrl}
                        onKeyDown={(event) => event.key === 'Enter' && openTargetUrl(event)}
                        style={{ ...styles.widget, width }}
                    >
                        {renderLayout(content ?? {}, { colorScheme })}
                    </div>
                ))}
            </div>
            <StorageInspector label="Stored for the widgets" value={content} />
        </Panel>
    );
}

const styles = {
    wallpaper: {
        display: 'grid',
        gap: 12,
        padding: 12,
        borderRadius: 12,
        background: 'linear-gradient(160deg, #5B7FB4, #34406B)',
    },
    widget: { display: 'flex', height: 158, borderRadius: 22, overflow: 'hidden' },
};
