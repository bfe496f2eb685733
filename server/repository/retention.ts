import type { Repository } from './repository';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const UNJOINED_HOUSEHOLD_TTL_MS = DAY_MS;
export const PUSH_TTL_MS = 15 * MINUTE_MS;
const ESCALATION_TTL_MS = DAY_MS;
export const CLEANUP_INTERVAL_MS = 5 * MINUTE_MS;

export function deleteExpiredRecords(repository: Repository, now: number): Promise<void> {
  return repository.deleteExpired({
    expiresAt: now,
    sentAt: now - PUSH_TTL_MS,
    attemptedAt: now - ESCALATION_TTL_MS,
  });
}
