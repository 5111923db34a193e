import { MS_PER_DAY } from '@hereabouts/shared/calendar';
import type { Entitlement, Tier } from '../../../services/interfaces/Billing';

// Offline, a renewal and a lapse look the same.
const UNCONFIRMED_RENEWAL_MS = 7 * MS_PER_DAY;
const UNKNOWN_EXPIRY_MS = 30 * MS_PER_DAY;
// During billing grace, the store confirms a subscription whose `expiresAt` has passed.
const BILLING_GRACE_MS = MS_PER_DAY;

function getValidUntilMs({ expiresAt, willRenew, lastCheckedAt }: Entitlement): number {
  const lastCheckedAtMs = Date.parse(lastCheckedAt);
  if (expiresAt === null) {
    return lastCheckedAtMs + UNKNOWN_EXPIRY_MS;
  }
  const expiresAtMs = Date.parse(expiresAt);
  const validUntilMs = expiresAtMs + (willRenew ? UNCONFIRMED_RENEWAL_MS : 0);
  return lastCheckedAtMs >= expiresAtMs
    ? Math.max(validUntilMs, lastCheckedAtMs + BILLING_GRACE_MS)
    : validUntilMs;
}

export function getActiveTier(entitlement: Entitlement | null, now: Date): Tier {
  return entitlement && now.getTime() < getValidUntilMs(entitlement) ? entitlement.tier : 'free';
}
