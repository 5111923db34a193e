import { getDefaultRadiusM } from '@hereabouts/shared/geo';
import { useSetting } from '../../../hooks/useSetting';
import { useTierLimits } from '../../subscription/hooks/useTier';

export interface SearchRadius {
  radiusM: number;
  maxRadiusM: number;
  /** The radius is the distance covered in ten minutes. */
  isDefault: boolean;
}

/** The setting is clamped here rather than rewritten, so that it survives a lapse of premium. */
export function useSearchRadius(): SearchRadius {
  const [radiusKm] = useSetting('radiusKm');
  const [travelMode] = useSetting('travelMode');
  const maxRadiusM = useTierLimits().maxRadiusKm * 1000;
  return {
    radiusM:
      radiusKm === null ? getDefaultRadiusM(travelMode) : Math.min(radiusKm * 1000, maxRadiusM),
    maxRadiusM,
    isDefault: radiusKm === null,
  };
}
