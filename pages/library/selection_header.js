import { useStore, useVault, useVaultValue } from '../../components/app_context.js';
import Button from '../../components/button.js';
import { countOf } from '../../components/count_of.js';
import Header from '../../components/header.js';
import IconButton from '../../components/icon_button.js';
import { useDismiss } from '../../components/use_dismiss.js';

export default function SelectionHeader({ readIds, selection }) {
    const vault = useVault();
    const selected = useStore(selection, (state) => state.selected);
    const count = useVaultValue((each) => readIds(each).filter((id) => selected?.has(id)).length);
    useDismiss(selection.end);
    return (
        <Header title={count > 0 ? countOf(count, 'selected', 'selected') : 'Select items'}>
            <IconButton
                icon="check-all"
                label="Select all"
                onPress={() => selection.select(readIds(vault))}
            />
            <Button kind="plain" label="Done" onPress={selection.end} />
        </Header>
    );
}
