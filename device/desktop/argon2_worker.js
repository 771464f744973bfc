import { argon2id } from 'hash-wasm';

self.onmessage = ({ data: { password, salt, memoryKiB, passes, length } }) =>
    argon2id({
        password,
        salt,
        memorySize: memoryKiB,
        iterations: passes,
        parallelism: 1,
        hashLength: length,
        outputType: 'binary',
    }).then(
        (hash) => self.postMessage({ hash }),
        (error) => self.postMessage({ error }),
    );
