import type { StorePurchase } from '../../../../modules/store-billing/records';
import type { KeyValueStorage } from '../../interfaces/KeyValueStorage';

// A Play purchase does not say that it began with a trial, so the device records it. The value
// only chooses between tiers with the same access, so a storage failure must not fail a purchase.

const STORAGE_KEY = 'hereabouts.trialPurchasedAtMs';

export async function readTrialPurchaseTime(storage: KeyValueStorage): Promise<number | null> {
  const value = await storage.getItem(STORAGE_KEY).catch(() => null);
  return value === null ? null : Number(value);
}

export async function saveTrialPurchaseTime(
  storage: KeyValueStorage,
  purchases: StorePurchase[],
): Promise<void> {
  const purchase = purchases.find((candidate) => candidate.store === 'playStore');
  if (purchase) {
    await storage.setItem(STORAGE_KEY, String(purchase.purchasedAtMs)).catch(() => undefined);
  }
}
