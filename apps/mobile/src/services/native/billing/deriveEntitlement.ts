import type {
  AppStorePurchase,
  PlayStorePurchase,
  StorePurchase,
} from '../../../../modules/store-billing/records';
import type { Entitlement, PaidTier, Tier } from '../../interfaces/Billing';
import { TIER_BY_PRODUCT_ID, TRIAL_DURATION_MS } from './productCatalog';

type Access = Omit<Entitlement, 'lastCheckedAt'>;

interface EntitlementContext {
  now: Date;
  /** The time of the Play purchase that this device made with a free trial, if any. */
  trialPurchasedAtMs: number | null;
}

const FREE_ACCESS: Access = { tier: 'free', expiresAt: null, willRenew: false };
const TIER_RANK: Record<Tier, number> = { free: 0, trial: 1, monthly: 2, yearly: 3 };

function deriveAppStoreAccess(purchase: AppStorePurchase, paidTier: PaidTier): Access {
  if (purchase.isRevoked || purchase.isUpgraded) {
    return FREE_ACCESS;
  }
  const expiryTimesMs = [purchase.expiresAtMs, purchase.gracePeriodExpiresAtMs].filter(
    (timeMs) => typeof timeMs === 'number',
  );
  return {
    tier: purchase.isIntroductoryOffer ? 'trial' : paidTier,
    expiresAt: expiryTimesMs.length > 0 ? new Date(Math.max(...expiryTimesMs)).toISOString() : null,
    // Subscriptions renew by default, so missing renewal information is not a cancellation.
    willRenew: purchase.willAutoRenew ?? true,
  };
}

function derivePlayStoreAccess(
  purchase: PlayStorePurchase,
  paidTier: PaidTier,
  { now, trialPurchasedAtMs }: EntitlementContext,
): Access {
  if (purchase.state !== 'purchased') {
    return FREE_ACCESS;
  }
  const isInTrial =
    purchase.purchasedAtMs === trialPurchasedAtMs &&
    now.getTime() < purchase.purchasedAtMs + TRIAL_DURATION_MS;
  return {
    tier: isInTrial ? 'trial' : paidTier,
    expiresAt: null,
    willRenew: purchase.isAutoRenewing,
  };
}

function deriveAccess(purchase: StorePurchase, context: EntitlementContext): Access {
  const paidTier = TIER_BY_PRODUCT_ID.get(purchase.productId);
  if (!paidTier) {
    return FREE_ACCESS;
  }
  return purchase.store === 'appStore'
    ? deriveAppStoreAccess(purchase, paidTier)
    : derivePlayStoreAccess(purchase, paidTier, context);
}

/**
 * Returns the highest tier among `purchases`. Both stores stop listing an expired subscription, so
 * expiry is not checked against the device clock.
 */
export function deriveEntitlement(
  purchases: StorePurchase[],
  context: EntitlementContext,
): Entitlement {
  const [access = FREE_ACCESS] = purchases
    .map((purchase) => deriveAccess(purchase, context))
    .sort((first, second) => TIER_RANK[second.tier] - TIER_RANK[first.tier]);
  return { ...access, lastCheckedAt: context.now.toISOString() };
}
