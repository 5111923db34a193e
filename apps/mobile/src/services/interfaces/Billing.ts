import type { Unsubscribe } from './Unsubscribe';

export type PaidTier = 'monthly' | 'yearly';
export type Tier = 'free' | 'trial' | PaidTier;

export interface Entitlement {
  tier: Tier;
  /** Null on the free tier and on Android, where the store reports no expiry. */
  expiresAt: string | null;
  willRenew: boolean;
  lastCheckedAt: string;
}

export interface Product {
  id: string;
  tier: PaidTier;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  isTrialEligible: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'pending' };

/** Each promise rejects when the store refuses or cannot be reached. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchaseProduct: (productId: string) => Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only from a tap. */
  restorePurchases: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  /** Reports changes outside `purchaseProduct`, such as the approval of a pending purchase. */
  onPurchasesChange: (listener: () => void) => Unsubscribe;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
}
