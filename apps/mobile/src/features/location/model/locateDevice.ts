import { calculateDistanceM, type Coordinates } from '@hereabouts/shared/geo';
import type { LocationService } from '../../../services/interfaces/LocationService';

export type LocationFailure = 'permissionDenied' | 'servicesOff' | 'noFix';

interface DeviceFix {
  position: Coordinates;
  /** Follows `position` in steps, so that GPS drift causes no new search. */
  searchCenter: Coordinates;
  isApproximate: boolean;
}

export type DeviceLocation =
  { fix: DeviceFix; failure: null } | { fix: null; failure: LocationFailure };

const POSITION_OPTIONS = { maxAgeMs: 60_000, timeoutMs: 10_000 };
const MIN_MOVEMENT_M = 100;

export async function locateDevice(
  location: LocationService,
  previousCenter: Coordinates | undefined,
): Promise<DeviceLocation> {
  // iOS reports the permission as denied while services are off, so services are checked first.
  if (!(await location.hasServicesEnabled())) {
    return { fix: null, failure: 'servicesOff' };
  }
  const permission = await location.getForegroundPermission();
  if (permission === 'denied') {
    return { fix: null, failure: 'permissionDenied' };
  }
  const position = await location.getPosition(POSITION_OPTIONS);
  if (!position) {
    return { fix: null, failure: 'noFix' };
  }
  const isDrift = previousCenter && calculateDistanceM(previousCenter, position) < MIN_MOVEMENT_M;
  const searchCenter = isDrift ? previousCenter : position;
  return {
    fix: { position, searchCenter, isApproximate: permission === 'approximate' },
    failure: null,
  };
}
