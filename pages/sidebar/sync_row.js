import { useSession, useStore } from '../../components/app_context.js';
import { describeSync } from '../../components/describe_sync.js';
import { useGo } from '../../components/use_go.js';
import SidebarRow from './sidebar_row.js';

export default function SyncRow() {
    const go = useGo();
    const { icon, label, tone } = describeSync(useStore(useSession().sync));
    return (
        <SidebarRow
            kind="detail"
            tone={tone === 'danger' ? tone : undefined}
            icon={icon}
            label={label}
            accessibilityHint="Opens Settings"
            onPress={() => go.tab('Settings')}
        />
    );
}
