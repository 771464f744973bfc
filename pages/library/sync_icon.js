import { useSession, useStore } from '../../components/app_context.js';
import { describeSync } from '../../components/describe_sync.js';
import IconButton from '../../components/icon_button.js';
import { useGo } from '../../components/use_go.js';

// While sync is off, the banner speaks for it.
export default function SyncIcon() {
    const go = useGo();
    const sync = useStore(useSession().sync);
    if (sync.mode !== 'on' && sync.mode !== 'closed') return null;
    const { icon, label, tone } = describeSync(sync);
    return (
        <IconButton
            icon={icon}
            label={label}
            accessibilityHint="Opens Settings"
            tone={tone === 'danger' ? tone : 'quiet'}
            onPress={() => go.tab('Settings')}
        />
    );
}
