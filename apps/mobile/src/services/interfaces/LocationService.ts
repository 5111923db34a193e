import type { Coordinates } from '@hereabouts/shared/geo';

export type ForegroundPermission = 'precise' | 'approximate' | 'denied';

export interface PositionOptions {
  /** A last known position up to this age is returned without a new fix. */
  maxAgeMs: number;
  timeoutMs: number;
}

export interface LocationService {
  getForegroundPermission: () => Promise<ForegroundPermission>;
  requestForegroundPermission: () => Promise<ForegroundPermission>;
  hasBackgroundPermission: () => Promise<boolean>;
  /** Resolves to whether "Always" is granted. Request the foreground permission first. */
  requestBackgroundPermission: () => Promise<boolean>;
  hasServicesEnabled: () => Promise<boolean>;
  /** Resolves to null when no fix arrives within `timeoutMs`. Never prompts and never rejects. */
  getPosition: (options: PositionOptions) => Promise<Coordinates | null>;
}
