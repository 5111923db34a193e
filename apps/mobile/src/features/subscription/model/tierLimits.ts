import { MAX_RADIUS_M } from '@hereabouts/shared/constants';
import type { Tier } from '../../../services/interfaces/Billing';

export const PREMIUM_FEATURES = [
  'unlimitedSaves',
  'offline',
  'wideRadius',
  'fullGallery',
  'collections',
  'routes',
  'recommendations',
  'contacts',
  'export',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** What a tier allows. Every gate in the app reads it. */
export interface TierLimits {
  maxSavedPlaceCount: number;
  maxRadiusKm: number;
  maxPhotoCount: number;
  features: readonly PremiumFeature[];
}

const FREE_LIMITS: TierLimits = {
  maxSavedPlaceCount: 10,
  maxRadiusKm: 5,
  maxPhotoCount: 4,
  features: [],
};

export const PREMIUM_LIMITS: TierLimits = {
  maxSavedPlaceCount: Infinity,
  maxRadiusKm: MAX_RADIUS_M / 1000,
  maxPhotoCount: Infinity,
  features: PREMIUM_FEATURES,
};

export function getTierLimits(tier: Tier): TierLimits {
  return tier === 'free' ? FREE_LIMITS : PREMIUM_LIMITS;
}
