import { createHash } from 'node:crypto';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { createSession } from '../../session/session.js';
import { createListeners } from '../../vault/listeners.js';
import { createTurns } from '../../vault/turns.js';
import { createNodeParts, crypto } from '../support/node_parts.js';

export const ADDRESS = 'https://notes.example.com';

// The real hash takes a third of a second, and has a test of its own.
const quickHash = async ({ password, salt }) => createHash('sha256').update(salt).update(password).digest();

export function until(store, isReady) {
    return new Promise((resolve) => {
        const unsubscribe = store.subscribe(check);
        function check() {
            if (!isReady(store.getState?.())) return;
            unsubscribe();
            resolve();
        }
        check();
    });
}

export const phaseOf = (session) => session.getState().phase;
export const vaultOf = (session) => session.getState().vault;
export const reaches = (session, phase) => until(session, (state) => state.phase === phase);
export const write = (session, title, body = '') => vaultOf(session).createNote(null, { title, body });

export function titlesOf(session) {
    const vault = vaultOf(session);
    return vault.children(null, 'title').map((id) => vault.entry(id).title);
}

export function createCloudAccount(items = new Map()) {
    const { subscribe, notify } = createListeners();
    let isSignedIn = true;
    return {
        items,
        subscribe,
        notify,
        isSignedIn: async () => isSignedIn,
        readAll: async () => Object.fromEntries(items),
        async write(name, value) {
            items.set(name, value);
            notify();
        },
        setSignedIn(value) {
            isSignedIn = value;
            notify();
        },
    };
}

function createLifecycle() {
    const subscribers = new Set();
    let state = 'active';
    return {
        state: () => state,
        subscribe(listener) {
            subscribers.add(listener);
            return () => subscribers.delete(listener);
        },
        guardUnload: () => () => {},
        become(next, lateMs = 0) {
            state = next;
            subscribers.forEach((listener) => listener(next, { lateMs }));
        },
    };
}

function createSensor() {
    const sensor = {
        secret: null,
        accepts: true,
        isAvailable: async () => true,
        async enroll() {
            sensor.secret = Buffer.from(crypto.getRandomValues(new Uint8Array(32))).toString('base64');
            return { handle: 'finger', secret: sensor.secret };
        },
        reveal: async () => ({ secret: sensor.accepts ? sensor.secret : null, hasChanged: !sensor.secret }),
    };
    return sensor;
}

function createWindowGroup() {
    const queues = new Map();
    const { subscribe, notify } = createListeners();
    return function openWindow() {
        const self = {
            exclusive: (name, work) =>
                (queues.get(name) ?? queues.set(name, createTurns(null)).get(name))(work),
            announce: (topic) => void setImmediate(() => notify({ topic, from: self })),
            subscribe: (wanted, listener) =>
                subscribe(({ topic, from }) => from !== self && topic === wanted && listener()),
        };
        return self;
    };
}

const WRITES = ['setMany', 'removeMany', 'put', 'remove', 'set', 'write', 'push'];

// Once the power is cut, just before some write, nothing that this run of the app does has any effect.
function createPower() {
    const { subscribe, notify } = createListeners();
    const power = { subscribe, writesLeft: Infinity, isCut: false };
    const guard =
        (name, method) =>
        (...args) => {
            if (WRITES.includes(name) && power.writesLeft-- <= 0) {
                power.isCut = true;
                notify();
            }
            return power.isCut ? Promise.reject(new Error('The power is cut')) : method(...args);
        };
    const isGuarded = (name, value) => typeof value === 'function' && name !== 'subscribe';
    power.supply = (part) =>
        part &&
        Object.fromEntries(
            Object.entries(part).map(([name, value]) => [
                name,
                isGuarded(name, value) ? guard(name, (...args) => part[name](...args)) : value,
            ]),
        );
    return power;
}

// One server, and devices whose storage and keychain outlive each launch of the app on them.
export function createWorld(t) {
    const server = createMemoryServer();

    function createDevice({ isPhone = false, cloud = null, address = ADDRESS } = {}) {
        const { storage, blobs, codec } = createNodeParts();
        const secrets = new Map();
        const keychain = {
            isGuarded: isPhone,
            get: async (name) => secrets.get(name) ?? null,
            set: async (name, text) => void secrets.set(name, text),
        };
        const openWindow = createWindowGroup();
        const clients = [];
        let trouble = {};

        function connect(options) {
            const client = server.connect(options);
            client.misbehave(trouble);
            clients.push(client);
            device.connections.push(options);
            return client;
        }

        function start({ writesLeft = Infinity } = {}) {
            const power = Object.assign(createPower(), { writesLeft });
            const lifecycle = createLifecycle();
            const session = createSession({
                storage: power.supply(storage),
                blobs: power.supply(blobs),
                keychain: power.supply(keychain),
                cloud: power.supply(cloud),
                connect: (options) => power.supply(connect(options)),
                crypto: { ...crypto, argon2id: quickHash },
                codec,
                windows: isPhone ? null : openWindow(),
                lifecycle,
                network: { isOnline: () => true, subscribe: () => () => {} },
                server: { address, allowsPlainHttp: false },
                biometrics: device.sensor,
                appSwitcher: isPhone
                    ? { setHidden: (isHidden) => (device.isHiddenInSwitcher = isHidden) }
                    : null,
            });
            t.after(() => session.close());
            return { ...session, lifecycle, power };
        }

        const device = {
            storage,
            blobs,
            keychain,
            secrets,
            sensor: createSensor(),
            connections: [],
            isHiddenInSwitcher: false,
            start,
            async launch() {
                const session = start();
                await until(session, ({ phase }) => phase !== 'opening' && phase !== 'joining');
                return session;
            },
            relaunch: (session) => session.close().then(device.launch),
            setTrouble(settings) {
                trouble = settings;
                clients.forEach((client) => client.misbehave(settings));
            },
        };
        return device;
    }

    return { server, createDevice };
}

export async function turnOnSync(session, proof) {
    await session.linking.turnOn();
    await session.sync.now();
    return (await session.linking.reveal(proof)).phrase;
}

export async function join(session, phrase, proof) {
    await session.linking.join(await session.linking.findLibrary(phrase), proof);
    await until(session, ({ phase }) => phase !== 'joining');
}

export async function lockApp(session, code) {
    const proof = await session.passcode.set(code);
    await session.appLock.turnOn();
    return proof;
}

// The date, timers and the monotonic clock, which a test can move together or apart.
export function installClock(t) {
    let ticks = 0;
    t.mock.timers.enable({ apis: ['setTimeout'] });
    let date = Date.now();
    t.mock.method(performance, 'now', () => ticks);
    t.mock.method(Date, 'now', () => date);
    return {
        moveDate: (ms) => (date += ms),
        async run(ms) {
            ticks += ms;
            date += ms;
            t.mock.timers.tick(ms);
            await new Promise(setImmediate);
        },
    };
}
