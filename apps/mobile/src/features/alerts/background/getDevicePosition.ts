import type { Coordinates } from '@hereabouts/shared/geo';
import type { AppServices } from '../../../services/AppServices';

/** The real position, never the simulated one. The timeout fits a background task's 10 s. */
export function getDevicePosition({ location }: AppServices): Promise<Coordinates | null> {
  return location.getPosition({ maxAgeMs: 30_000, timeoutMs: 4000 });
}
