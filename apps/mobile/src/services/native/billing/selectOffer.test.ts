import {
  BASE_PLAN_OFFER,
  buildAppStoreProduct,
  buildPlayStoreProduct,
  TRIAL_OFFER,
} from '../../../../modules/store-billing/test/factories';
import { selectOffer } from './selectOffer';

describe('selectOffer on the App Store', () => {
  it.each([
    [true, { hasFreeTrialOffer: true, isEligibleForIntroOffer: true }],
    [false, { hasFreeTrialOffer: true, isEligibleForIntroOffer: false }],
    [false, { hasFreeTrialOffer: false, isEligibleForIntroOffer: true }],
  ])('returns isTrial %s for %j', (expectedIsTrial, fields) => {
    expect(selectOffer(buildAppStoreProduct(fields))?.isTrial).toBe(expectedIsTrial);
  });
});

describe('selectOffer on Google Play', () => {
  it('prefers the trial to the base plan', () => {
    const product = buildPlayStoreProduct({ offers: [BASE_PLAN_OFFER, TRIAL_OFFER] });

    expect(selectOffer(product)).toMatchObject({ isTrial: true, token: TRIAL_OFFER.token });
  });

  it('takes the price from the recurring phase, not the trial phase', () => {
    const pricingPhases = [
      { formattedPrice: 'Free', priceAmountMicros: 0 },
      { formattedPrice: '€19.99', priceAmountMicros: 19_990_000 },
    ];
    const product = buildPlayStoreProduct({ offers: [{ ...TRIAL_OFFER, pricingPhases }] });

    expect(selectOffer(product)?.displayPrice).toBe('€19.99');
  });

  it('prefers the base plan to an offer that is not a trial', () => {
    const discountOffer = { ...BASE_PLAN_OFFER, id: 'discount', token: 'discount-token' };
    const product = buildPlayStoreProduct({ offers: [discountOffer, BASE_PLAN_OFFER] });

    expect(selectOffer(product)).toMatchObject({ isTrial: false, token: BASE_PLAN_OFFER.token });
  });

  it('returns null for a product without offers', () => {
    expect(selectOffer(buildPlayStoreProduct({ offers: [] }))).toBeNull();
  });
});
