import type { PlayStoreOffer, StoreProduct } from '../../../../modules/store-billing/records';

interface Offer {
  /** The recurring price. */
  displayPrice: string;
  isTrial: boolean;
  /** Null on the App Store. */
  token: string | null;
}

function hasFreePhase(offer: PlayStoreOffer): boolean {
  return offer.pricingPhases.some((phase) => phase.priceAmountMicros === 0);
}

function selectPlayStoreOffer(offers: PlayStoreOffer[]): Offer | null {
  const offer = offers.find(hasFreePhase) ?? offers.find(({ id }) => id === null);
  const recurringPhase = offer?.pricingPhases.at(-1);
  if (!offer || !recurringPhase) {
    return null;
  }
  return {
    displayPrice: recurringPhase.formattedPrice,
    isTrial: hasFreePhase(offer),
    token: offer.token,
  };
}

/** Returns the free trial for an eligible user, otherwise the base plan, or null with neither. */
export function selectOffer(product: StoreProduct): Offer | null {
  if (product.store === 'playStore') {
    return selectPlayStoreOffer(product.offers);
  }
  return {
    displayPrice: product.displayPrice,
    isTrial: product.hasFreeTrialOffer && product.isEligibleForIntroOffer,
    token: null,
  };
}
