import { createSealer } from '../../vault/keys/sealer.js';
import { codec } from '../support/node_parts.js';

const DAY = 86_400_000;
export const CLOCK_ERRORS = [0, 0, 0, DAY / 24, -DAY / 24, 3650 * DAY, -3650 * DAY];

// Every word that some device or the server could still give. A photo needs its note's link and its bytes.
async function wordsInExistence({ devices, server, keys, model, crypto }) {
    const holders = devices.map((device) => ({
        records: [...device.records().values()],
        hasBytes: (id) => device.disk.blobs.has(`${device.keys.id}_${id}`),
    }));
    const client = server.connect(keys);
    const sealer = createSealer({ crypto, codec }, keys.sealingKey);
    for (let page = { more: true, until: null }; page.more;) {
        page = await client.pull(page.until);
        const photoIds = page.records.filter(({ type }) => type === 'photo').map(({ id }) => id);
        const { photos } = await client.pull(page.until, { photos: photoIds });
        const opening = page.records.map(({ type, id, cipher }) =>
            sealer.openJson(`record/${type}/${id}`, cipher),
        );
        holders.push({ records: await Promise.all(opening), hasBytes: (id) => photos[id] });
    }
    const all = holders.flatMap(({ records }) => records);
    const whole = holders.flatMap(({ records, hasBytes }) => records.filter(({ id }) => hasBytes(id)));
    const linked = all.map(model.photoIn);
    return [
        ...all.map(model.textIn),
        ...whole.map(({ id }) => model.wordOfPhoto(id)).filter((word) => linked.includes(word)),
    ].filter(Boolean);
}

// Only a word whose last copy was destroyed is excused.
async function destroying(world, destroy) {
    const before = await wordsInExistence(world);
    await destroy();
    const after = new Set(await wordsInExistence(world));
    world.model.mark(
        before.filter((word) => !after.has(word)),
        'mayVanish',
    );
    world.model.hasLostData = true;
}

export function createMishaps(device, world) {
    const { random, server, model } = world;

    async function copyDevice() {
        await device.launch();
        device.oldCopy = { disk: structuredClone(device.disk), keys: device.keys };
    }

    async function restoreDevice() {
        await device.kill();
        if (device.oldCopy) {
            const { disk, keys } = device.oldCopy;
            await destroying(world, () => Object.assign(device, { disk: structuredClone(disk), keys }));
        }
        await device.launch();
    }

    async function saveBackup() {
        world.backup = [];
        for await (const batch of device.vault.records.readAll()) world.backup.push(...batch);
    }

    async function restoreBackup() {
        for (const { record } of world.backup ?? []) {
            if (device.records().get(record.id)?.purged) model.rewritten.add(record.id);
        }
        await device.vault.records.absorb(world.backup ?? [], { revive: true });
    }

    function passAMonth() {
        model.hasMonthPassed ||= Boolean(server.passTime?.(31 * DAY));
    }

    return [
        [2, 'relaunch', device.launch],
        [3, 'crash soon', device.doom],
        [1, 'set the clock', () => (device.clockError = random.pick(CLOCK_ERRORS))],
        [2, 'copy the device', copyDevice],
        [2, 'restore the device', restoreDevice],
        [2, 'dump the server', async () => (world.dump = await server.snapshot())],
        [2, 'roll the server back', () => destroying(world, () => server.restore(world.dump))],
        [0.5, 'empty the server', () => destroying(world, () => server.restore())],
        [0.5, 'save a backup', saveBackup],
        [0.5, 'restore the backup', restoreBackup],
        [0.3, 'let a month pass', passAMonth],
    ];
}
