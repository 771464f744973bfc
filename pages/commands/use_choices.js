import { useVault, useVaultValue } from '../../components/app_context.js';
import { titleOf, TYPE_ICONS } from '../../components/describe_entry.js';
import { useGo } from '../../components/use_go.js';
import { describePath } from '../search/describe_path.js';
import { openAtMatch } from '../search/open_at_match.js';
import { useSearch } from '../search/use_search.js';
import { rankChoices } from './command_list.js';

const MOST_SHOWN = 30;
const RECENT = 4;

// What the palette offers for a query, and whether that is its last word. With no query, the latest edits lead.
export function useChoices(query, commands) {
    const vault = useVault();
    const go = useGo();
    const found = useSearch(query);
    const entries = useVaultValue(() =>
        found.isBlank
            ? vault
                  .newest()
                  .slice(0, RECENT)
                  .map(vault.entry)
                  .filter(({ isLocked }) => !isLocked)
            : found.results.map(({ id }) => vault.entry(id)),
    );
    const items = entries.map((entry) => ({
        id: entry.id,
        label: titleOf(entry),
        icon: entry.isLocked ? 'lock' : TYPE_ICONS[entry.type],
        run: () => openAtMatch(vault, go, entry.id, found.query),
    }));
    const choices = rankChoices(items, commands, found.query)
        .slice(0, MOST_SHOWN)
        .map((choice) => (choice.id ? { ...choice, path: describePath(vault, choice.id) } : choice));
    return { choices, settled: found.isBlank || (found.query === query && found.done) };
}
