import { MS_PER_DAY } from '@hereabouts/shared/calendar';
import type { Billing, Entitlement, PurchaseResult } from '../../src/services/interfaces/Billing';
import type { KeyValueStorage } from '../../src/services/interfaces/KeyValueStorage';
import { createEmitter } from '../../test/fakes/createEmitter';

export const FAKE_SUBSCRIPTION_KEY = 'dev.subscription';

const PRODUCTS = [
  { id: 'premium_monthly', tier: 'monthly', displayPrice: '€2.99' },
  { id: 'premium_yearly', tier: 'yearly', displayPrice: '€19.99' },
] as const;
const DURATIONS_IN_DAYS = { trial: 3, monthly: 30, yearly: 365 };

type PurchaseOutcome = PurchaseResult['status'] | 'refused';

export interface FakeSubscription {
  tier: keyof typeof DURATIONS_IN_DAYS;
  expiresAt: string;
  willRenew: boolean;
}

export interface FakeBilling extends Billing {
  /** Turns renewal off. The subscription lasts until it expires. */
  cancelSubscription: () => Promise<void>;
  expireSubscription: () => Promise<void>;
  setNextPurchaseOutcome: (outcome: PurchaseOutcome) => void;
}

/** A store whose subscription is kept in `storage`. It never renews one. */
export function createFakeBilling(storage: KeyValueStorage, delayMs: number): FakeBilling {
  const changes = createEmitter();
  let nextPurchaseOutcome: PurchaseOutcome = 'purchased';

  async function readSubscription(): Promise<FakeSubscription | null> {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return JSON.parse(
      (await storage.getItem(FAKE_SUBSCRIPTION_KEY)) ?? 'null',
    ) as FakeSubscription | null;
  }

  async function updateSubscription(update: Partial<FakeSubscription>): Promise<void> {
    const subscription = await readSubscription();
    if (subscription) {
      await storage.setItem(FAKE_SUBSCRIPTION_KEY, JSON.stringify({ ...subscription, ...update }));
      await changes.emit();
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    const subscription = await readSubscription();
    const lastCheckedAt = new Date().toISOString();
    return subscription && subscription.expiresAt > lastCheckedAt
      ? { ...subscription, lastCheckedAt }
      : { tier: 'free', expiresAt: null, willRenew: false, lastCheckedAt };
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    const outcome = nextPurchaseOutcome;
    nextPurchaseOutcome = 'purchased';
    const isTrialEligible = (await readSubscription()) === null;
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product || outcome === 'refused') {
      throw new Error(`The fake store refused productId ${productId}`);
    }
    if (outcome !== 'purchased') {
      return { status: outcome };
    }
    const tier = isTrialEligible ? 'trial' : product.tier;
    const expiresAt = new Date(Date.now() + DURATIONS_IN_DAYS[tier] * MS_PER_DAY).toISOString();
    const subscription: FakeSubscription = { tier, expiresAt, willRenew: true };
    await storage.setItem(FAKE_SUBSCRIPTION_KEY, JSON.stringify(subscription));
    return { status: 'purchased', entitlement: await getEntitlement() };
  }

  return {
    async getProducts() {
      const isTrialEligible = (await readSubscription()) === null;
      return PRODUCTS.map((product) => ({ ...product, isTrialEligible }));
    },
    purchaseProduct,
    getEntitlement,
    restorePurchases: getEntitlement,
    onPurchasesChange: changes.subscribe,
    managementUrl: 'https://store.example/subscriptions',
    cancelSubscription: () => updateSubscription({ willRenew: false }),
    expireSubscription: () => updateSubscription({ expiresAt: new Date().toISOString() }),
    setNextPurchaseOutcome(outcome) {
      nextPurchaseOutcome = outcome;
    },
  };
}
