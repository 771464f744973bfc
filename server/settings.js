import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { MB } from './limits.js';

const whole = (least) => z.coerce.number().int().min(least);

const environment = z.object({
    DATABASE_URL: z
        .string('Set it to the address of a PostgreSQL database, as .env.example shows')
        .regex(/^postgres(ql)?:\/\//, 'It must start with postgres://'),
    DATABASE_CONNECTIONS: whole(2).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole(0).max(65535).default(8080),
    WEB_DIR: z.string().default(resolve(import.meta.dirname, '../dist')),
    TRUSTED_PROXIES: z.string().default('loopback'),
    SPACE_QUOTA_MB: whole(1).default(5 * 1024),
    REQUESTS_PER_MINUTE: whole(1).default(12_000),
    NEW_SPACES_PER_HOUR: whole(0).default(100),
    // Not 'trace', at which Fastify logs the bytes of a malformed request, token and all.
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

// What the environment already holds wins over the file.
export function loadEnvFile() {
    const file = resolve(import.meta.dirname, '../.env');
    if (existsSync(file)) process.loadEnvFile(file);
}

export function readSettings(variables) {
    const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
    const { data, error } = environment.safeParse(Object.fromEntries(nonEmptyEntries));
    if (error) throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}.`).join('\n'));
    return {
        databaseUrl: data.DATABASE_URL,
        databaseConnections: data.DATABASE_CONNECTIONS,
        host: data.HOST,
        port: data.PORT,
        webDir: resolve(data.WEB_DIR),
        trustedProxies: data.TRUSTED_PROXIES,
        quota: data.SPACE_QUOTA_MB * MB,
        requestsPerMinute: data.REQUESTS_PER_MINUTE,
        newSpacesPerHour: data.NEW_SPACES_PER_HOUR,
        logLevel: data.LOG_LEVEL,
    };
}
