import { router } from 'expo-router';
import type { PremiumFeature } from '../model/tierLimits';
import { useTierLimits } from './useTier';

interface FeatureGate {
  isLocked: boolean;
  openPaywall: () => void;
  /** Runs `action`, or opens the Paywall when the feature is locked. */
  runIfUnlocked: (action: () => void) => void;
}

export function useFeatureGate(feature: PremiumFeature): FeatureGate {
  const isLocked = !useTierLimits().features.includes(feature);
  const openPaywall = (): void => router.navigate({ pathname: '/paywall', params: { feature } });
  return { isLocked, openPaywall, runIfUnlocked: isLocked ? openPaywall : (action) => action() };
}
