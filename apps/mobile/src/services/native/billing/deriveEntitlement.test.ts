import {
  buildAppStorePurchase,
  buildPlayStorePurchase,
  MONTHLY_PRODUCT_ID,
  YEARLY_PRODUCT_ID,
} from '../../../../modules/store-billing/test/factories';
import { deriveEntitlement } from './deriveEntitlement';

const CONTEXT = { now: new Date('2027-02-10T00:00:00Z'), trialPurchasedAtMs: null };

describe('deriveEntitlement', () => {
  it('returns free once an expired subscription is no longer listed', () => {
    expect(deriveEntitlement([], CONTEXT)).toEqual({
      tier: 'free',
      expiresAt: null,
      willRenew: false,
      lastCheckedAt: '2027-02-10T00:00:00.000Z',
    });
  });

  it('returns the highest tier among several purchases', () => {
    const purchases = [
      buildPlayStorePurchase({ productId: MONTHLY_PRODUCT_ID }),
      buildPlayStorePurchase({ productId: YEARLY_PRODUCT_ID }),
    ];

    expect(deriveEntitlement(purchases, CONTEXT).tier).toBe('yearly');
  });
});

describe('deriveEntitlement on the App Store', () => {
  it.each([
    ['monthly', { productId: MONTHLY_PRODUCT_ID }],
    ['yearly', { productId: YEARLY_PRODUCT_ID }],
    ['trial', { isIntroductoryOffer: true }],
    ['free', { isRevoked: true }],
    ['free', { isUpgraded: true }],
    ['free', { productId: 'unknown' }],
  ])('returns the tier %s for %j', (expectedTier, fields) => {
    expect(deriveEntitlement([buildAppStorePurchase(fields)], CONTEXT).tier).toBe(expectedTier);
  });

  it.each([
    [true, true],
    [false, false],
    [true, null],
  ])('returns willRenew %s for willAutoRenew %s', (expectedWillRenew, willAutoRenew) => {
    const purchase = buildAppStorePurchase({ willAutoRenew });

    expect(deriveEntitlement([purchase], CONTEXT).willRenew).toBe(expectedWillRenew);
  });

  it.each([
    ['2027-03-01T00:00:00.000Z', Date.parse('2027-03-01T00:00:00Z')],
    [null, null],
  ])('returns expiresAt %s for expiresAtMs %s', (expectedExpiresAt, expiresAtMs) => {
    const purchase = buildAppStorePurchase({ expiresAtMs });

    expect(deriveEntitlement([purchase], CONTEXT).expiresAt).toBe(expectedExpiresAt);
  });

  it('keeps the tier until the end of a billing grace period', () => {
    const purchase = buildAppStorePurchase({
      expiresAtMs: Date.parse('2027-02-08T00:00:00Z'),
      gracePeriodExpiresAtMs: Date.parse('2027-02-24T00:00:00Z'),
    });

    const entitlement = deriveEntitlement([purchase], CONTEXT);

    expect(entitlement).toMatchObject({ tier: 'monthly', expiresAt: '2027-02-24T00:00:00.000Z' });
  });
});

describe('deriveEntitlement on Google Play', () => {
  it.each([
    ['monthly', { productId: MONTHLY_PRODUCT_ID }],
    ['yearly', { productId: YEARLY_PRODUCT_ID }],
    ['free', { state: 'pending' }],
    ['free', { state: 'unspecified' }],
  ] as const)('returns the tier %s for %j', (expectedTier, fields) => {
    expect(deriveEntitlement([buildPlayStorePurchase(fields)], CONTEXT).tier).toBe(expectedTier);
  });

  it('returns no expiry', () => {
    expect(deriveEntitlement([buildPlayStorePurchase()], CONTEXT).expiresAt).toBeNull();
  });

  it('keeps the tier of a cancelled subscription that is still listed', () => {
    const purchase = buildPlayStorePurchase({ isAutoRenewing: false });

    const entitlement = deriveEntitlement([purchase], CONTEXT);

    expect(entitlement).toMatchObject({ tier: 'monthly', willRenew: false });
  });

  it.each([
    ['trial', '2027-02-03T23:59:59Z'],
    ['monthly', '2027-02-04T00:00:00Z'],
  ])('returns %s at %s for a trial that started on 1 February', (expectedTier, now) => {
    const purchasedAtMs = Date.parse('2027-02-01T00:00:00Z');
    const context = { now: new Date(now), trialPurchasedAtMs: purchasedAtMs };

    const entitlement = deriveEntitlement([buildPlayStorePurchase({ purchasedAtMs })], context);

    expect(entitlement.tier).toBe(expectedTier);
  });

  it('does not treat a later purchase as the recorded trial', () => {
    const purchase = buildPlayStorePurchase({ purchasedAtMs: CONTEXT.now.getTime() });
    const context = { ...CONTEXT, trialPurchasedAtMs: Date.parse('2027-01-01T00:00:00Z') };

    expect(deriveEntitlement([purchase], context).tier).toBe('monthly');
  });
});
