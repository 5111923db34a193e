import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { StoreBilling } from '../../../../modules/store-billing';
import type { StorePurchase } from '../../../../modules/store-billing/records';
import {
  buildAppStoreProduct,
  buildAppStorePurchase,
  buildPlayStoreProduct,
  buildPlayStorePurchase,
  MONTHLY_PRODUCT_ID,
  TRIAL_OFFER,
  YEARLY_PRODUCT_ID,
} from '../../../../modules/store-billing/test/factories';
import { createStoreBilling } from './createStoreBilling';

jest.mock('../../../../modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getActivePurchases: jest.fn(),
    restorePurchases: jest.fn(),
  },
}));

const store = jest.mocked(StoreBilling);
const billing = createStoreBilling(storage);

function mockCompletedPurchase(purchase: StorePurchase): void {
  store.purchaseProduct.mockResolvedValue({ status: 'completed', purchases: [purchase] });
}

beforeEach(async () => {
  await storage.clear();
  store.getProducts.mockResolvedValue([buildAppStoreProduct()]);
  store.getActivePurchases.mockResolvedValue([]);
});

describe('getProducts', () => {
  it('lists monthly before yearly, with the store prices', async () => {
    store.getProducts.mockResolvedValue([
      buildAppStoreProduct({ id: YEARLY_PRODUCT_ID, displayPrice: '€19.99' }),
      buildAppStoreProduct({ id: MONTHLY_PRODUCT_ID, displayPrice: '€2.99' }),
    ]);

    expect(await billing.getProducts()).toEqual([
      { id: MONTHLY_PRODUCT_ID, tier: 'monthly', displayPrice: '€2.99', isTrialEligible: false },
      { id: YEARLY_PRODUCT_ID, tier: 'yearly', displayPrice: '€19.99', isTrialEligible: false },
    ]);
  });

  it('rejects when the store returns no product', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('no offer for productIds');
  });
});

describe('purchaseProduct', () => {
  it('returns the entitlement before the store lists the purchase as active', async () => {
    mockCompletedPurchase(buildAppStorePurchase());

    const result = await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(result).toMatchObject({ status: 'purchased', entitlement: { tier: 'monthly' } });
  });

  it.each(['cancelled', 'pending'] as const)('returns %s with no entitlement', async (status) => {
    store.purchaseProduct.mockResolvedValue({ status, purchases: [] });

    expect(await billing.purchaseProduct(MONTHLY_PRODUCT_ID)).toEqual({ status });
  });

  it('rejects a product that the store does not know', async () => {
    store.getProducts.mockResolvedValue([]);

    await expect(billing.purchaseProduct('weekly')).rejects.toThrow('productId weekly');
  });
});

describe('purchaseProduct on Google Play', () => {
  beforeEach(() => {
    store.getProducts.mockResolvedValue([buildPlayStoreProduct({ offers: [TRIAL_OFFER] })]);
    mockCompletedPurchase(buildPlayStorePurchase());
  });

  it('passes the offer token', async () => {
    await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(store.purchaseProduct).toHaveBeenCalledWith(MONTHLY_PRODUCT_ID, TRIAL_OFFER.token);
  });

  it('keeps the trial tier after a restart', async () => {
    const purchase = buildPlayStorePurchase();
    mockCompletedPurchase(purchase);
    await billing.purchaseProduct(MONTHLY_PRODUCT_ID);
    store.getActivePurchases.mockResolvedValue([purchase]);

    const entitlement = await createStoreBilling(storage).getEntitlement();

    expect(entitlement.tier).toBe('trial');
  });

  it('succeeds when the trial cannot be recorded', async () => {
    jest.mocked(storage.setItem).mockRejectedValueOnce(new Error('Disk full'));

    const result = await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(result.status).toBe('purchased');
  });

  it('returns pending for a purchase that awaits payment', async () => {
    mockCompletedPurchase(buildPlayStorePurchase({ state: 'pending' }));

    expect(await billing.purchaseProduct(MONTHLY_PRODUCT_ID)).toEqual({ status: 'pending' });
  });

  it('returns the active subscription instead of starting a second one', async () => {
    store.getActivePurchases.mockResolvedValue([
      buildPlayStorePurchase({ productId: YEARLY_PRODUCT_ID }),
    ]);

    const result = await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(result).toMatchObject({ entitlement: { tier: 'yearly' } });
    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  it('queries the purchases again when the product is already owned', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
    store.getActivePurchases
      .mockResolvedValueOnce([])
      .mockResolvedValue([buildPlayStorePurchase()]);

    const result = await billing.purchaseProduct(MONTHLY_PRODUCT_ID);

    expect(result).toMatchObject({ status: 'purchased', entitlement: { tier: 'monthly' } });
  });

  it('rejects when an owned product is not active', async () => {
    store.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned', purchases: [] });

    await expect(billing.purchaseProduct(MONTHLY_PRODUCT_ID)).rejects.toThrow('alreadyOwned');
  });
});

describe('restorePurchases', () => {
  it('returns the tier of the restored purchase', async () => {
    store.restorePurchases.mockResolvedValue([
      buildAppStorePurchase({ productId: YEARLY_PRODUCT_ID }),
    ]);

    expect(await billing.restorePurchases()).toMatchObject({ tier: 'yearly' });
  });
});

describe('with an unreachable store', () => {
  it.each([
    ['getProducts', store.getProducts],
    ['purchaseProduct', store.purchaseProduct],
    ['restorePurchases', store.restorePurchases],
    ['getEntitlement', store.getActivePurchases],
  ] as const)('%s rejects', async (methodName, storeMethod) => {
    storeMethod.mockRejectedValue(new Error('Network error'));

    await expect(billing[methodName](MONTHLY_PRODUCT_ID)).rejects.toThrow('Network error');
  });
});
