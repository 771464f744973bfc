import { SECURITY_ID } from '../records/ids.js';
import { emptyRecord } from '../records/record.js';

// Each passcode is a field of its own, so that two set at once on two devices are both kept.
const PASSCODE = 'passcode/';

const valuesIn = (store) => store.rows().get(SECURITY_ID)?.values ?? {};

export const namesUnder = (store, prefix) =>
    Object.keys(valuesIn(store))
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length))
        .sort();

export const passcodeIdsIn = (store) => namesUnder(store, PASSCODE);

// Of two passcodes, the user surely knows the one that was set on this device. Undefined if there is none.
export function getDefaultPasscodeId(store) {
    const ids = passcodeIdsIn(store);
    return ids.includes(store.meta().ownPasscodeId) ? store.meta().ownPasscodeId : ids[0];
}

export const writeSecurity = (ledger, values, meta) =>
    ledger.transact(async (edit) => {
        const [record] = await edit.read([SECURITY_ID]);
        const known = record ?? edit.salvage(SECURITY_ID) ?? emptyRecord(SECURITY_ID, 'security');
        edit.write(known, values);
        if (meta) edit.setMeta(meta);
    });

export function createSecurity({ store, ledger }) {
    return {
        passcodes: () => passcodeIdsIn(store).map((id) => ({ id, ...valuesIn(store)[PASSCODE + id] })),
        savePasscodes: (passcodes) =>
            writeSecurity(
                ledger,
                Object.fromEntries(passcodes.map(({ id, ...secret }) => [PASSCODE + id, secret])),
                { ownPasscodeId: passcodes[0].id },
            ),
        appLockForNewDevices: () => Boolean(valuesIn(store).appLock),
        setAppLockForNewDevices: (appLock) => writeSecurity(ledger, { appLock }),
    };
}
