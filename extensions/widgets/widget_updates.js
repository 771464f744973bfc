import { publishOnChange } from '../publish_on_change.js';
import { buildWidgetContent } from './widget_content.js';

export function startWidgetUpdates(session, { widgets, lifecycle }) {
    publishOnChange({
        session,
        lifecycle,
        getValue: (vault) => buildWidgetContent(vault, session.settings.get()),
        publish: widgets.updateContent,
    });
}
