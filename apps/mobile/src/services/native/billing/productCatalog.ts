import type { PaidTier } from '../../interfaces/Billing';

// These values must match the products in App Store Connect and the Play Console.

export const TIER_BY_PRODUCT_ID: ReadonlyMap<string, PaidTier> = new Map([
  ['hereabouts.premium.monthly', 'monthly'],
  ['hereabouts.premium.yearly', 'yearly'],
]);

export const TRIAL_DURATION_MS = 3 * 24 * 60 * 60 * 1000;
