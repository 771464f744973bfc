import assert from 'node:assert/strict';
import { SyncFailure } from '../../sync/sync_failure.js';
import { Refusal } from '../../vault/refusal.js';
import { createRandom } from '../support/random.js';
import { checkLocks, checkOutcome } from './checks.js';
import { createDevice } from './device.js';
import { checkListings } from './listing_check.js';
import { CLOCK_ERRORS, createMishaps } from './mishaps.js';
import { createModel } from './model.js';
import { createRepeatableCrypto, makeKeys } from './repeatable_crypto.js';
import { memoryServer } from './servers.js';
import { createUser } from './user_actions.js';

const MOST_ROUNDS_TO_SETTLE = 6;
const INITIAL_ACTIONS = ['make a folder', 'write a note', 'write a note', 'dictate a to-do'];

function createWorld(seed, givenServer) {
    const random = createRandom(seed);
    const server = givenServer ?? memoryServer(random);
    const crypto = createRepeatableCrypto(createRandom(`${seed} crypto`));
    const world = {
        random,
        server,
        crypto,
        now: server.now,
        model: createModel(),
        keys: makeKeys('shared'),
        passcodeIds: [],
        log: [],
        writes: 0,
    };

    // Calls and replies get lost or repeated, and people go on editing while a call is under way.
    world.connect = (isDead) => {
        const client = server.connect(world.keys);
        const unreliable =
            (method) =>
            async (...values) => {
                const fate = world.isCalm ? 1 : random.fraction();
                if (fate < 0.02 || isDead()) throw new SyncFailure('offline', 'The call was lost');
                if (method !== 'pull') world.writes += 1;
                if (fate < 0.04) await client[method](...values);
                const answer = await client[method](...values);
                if (fate > 0.04 && fate < 0.07) throw new SyncFailure('timeout', 'The reply was lost');
                if (fate > 0.07 && fate < 0.11) await editMeanwhile(world);
                return answer;
            };
        return { pull: unreliable('pull'), push: unreliable('push'), remove: unreliable('remove') };
    };

    // The last ones start with a vault of their own, and join later.
    world.devices = Array.from({ length: 3 + random.below(3) }, (_, at) => {
        const keys = at >= 2 && random.chance(0.4) ? makeKeys(`own${at}`) : world.keys;
        return createDevice({ name: `device ${at}`, keys, clockError: random.pick(CLOCK_ERRORS), world });
    });
    return world;
}

async function perform(world, device, choices) {
    let draw = world.random.fraction() * choices.reduce((total, [weight]) => total + weight, 0);
    const [, name, act] = choices.find(([weight]) => (draw -= weight) < 0);
    const line = world.log.push(`${device.name}: ${name}`) - 1;
    const wordsBefore = world.model.words.size;
    try {
        await act();
    } catch (error) {
        if (!(error instanceof Refusal || error instanceof SyncFailure || device.isDead())) throw error;
        world.log[line] += ` (${error.message})`;
    }
    if (world.model.words.size > wordsBefore) world.log[line] += ` w${wordsBefore}w`;
}

async function editMeanwhile(world) {
    const device = world.random.chance(0.6) ? world.syncing : world.random.pick(world.devices);
    if (world.isEditing || device.isDead() || device.keys !== world.keys) return;
    world.isEditing = true;
    await perform(world, device, createUser(device, world)).catch((error) => (world.fault = error));
    world.isEditing = false;
}

async function syncOrJoin(world, device) {
    world.syncing = device;
    if (device.keys === world.keys) return device.sync.now();
    await device.vault.flushDrafts();
    const joined = await device.open(world.keys);
    await joined.sync.now();
    await device.vault.records.copyInto(joined.vault);
    assert.ok(await device.vault.records.isContainedIn(joined.vault), 'Joining left something behind');
    device.keys = world.keys;
    await device.launch();
}

async function step(world) {
    const device = world.random.pick(world.devices);
    world.server.passTime?.(world.random.below(3) * 1000);
    const sync = [35, 'sync', () => syncOrJoin(world, device)];
    await perform(world, device, [sync, ...createUser(device, world), ...createMishaps(device, world)]);
    if (world.fault) throw world.fault;
    for (const each of world.devices) {
        await each.vault.replica.readOutgoing([]);
        if (each.isDead()) await each.launch();
    }
    await checkLocks(device, world);
    await checkListings(device, world);
}

async function settle(world) {
    world.isCalm = true;
    for (const device of world.devices) await device.launch();
    for (let round = 1, quietRounds = 0; quietRounds < 2; round++) {
        assert.ok(round <= MOST_ROUNDS_TO_SETTLE, 'Sync does not go quiet');
        const writesBefore = world.writes;
        for (const device of world.devices) await syncOrJoin(world, device);
        quietRounds = world.writes === writesBefore ? quietRounds + 1 : 0;
    }
}

// Gives the devices records in common, so that their edits collide from the first step.
async function createInitialLibrary(world) {
    const [author] = world.devices;
    world.isCalm = true;
    for (const actionName of INITIAL_ACTIONS) {
        const actions = createUser(author, world).filter(([, name]) => name === actionName);
        await perform(world, author, actions);
    }
    for (const device of world.devices) if (device.keys === world.keys) await syncOrJoin(world, device);
    world.isCalm = false;
}

// Runs the schedule for `seed` on three to five devices. A thrown error has the action log in `log`.
export async function runSchedule(seed, server) {
    const world = createWorld(seed, server);
    for (const device of world.devices) await device.launch();
    try {
        await createInitialLibrary(world);
        for (let steps = 40 + world.random.below(80); steps > 0; steps--) await step(world);
        await settle(world);
        await checkOutcome(world);
        for (const device of world.devices) await checkLocks(device, world);
    } catch (error) {
        throw Object.assign(error, { log: world.log, message: `Seed ${seed}: ${error.message}` });
    } finally {
        for (const device of world.devices) await device.kill();
    }
    const words = [...world.model.words.values()];
    return {
        actions: world.log.length,
        texts: words.length,
        copies: words.filter(({ homes }) => homes.size > 1).length,
    };
}
