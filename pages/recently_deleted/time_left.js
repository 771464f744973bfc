import { countOf } from '../../components/count_of.js';
import { LIMITS } from '../../vault/limits.js';

const DAY_MS = 86_400_000;

// The deleting device's clock may have been ahead, and a purge waits for the next sync.
export function describeTimeLeft(deletedAt, now = Date.now()) {
    const days = LIMITS.daysUntilPurge - Math.max(0, Math.floor((now - deletedAt) / DAY_MS));
    return days > 0 ? `${countOf(days, 'day')} left` : 'Going soon';
}
