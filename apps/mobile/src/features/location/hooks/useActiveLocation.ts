import type { Coordinates } from '@hereabouts/shared/geo';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Origin } from '../../../components/place/useTravelSummary';
import { useSetting } from '../../../hooks/useSetting';
import { useServices } from '../../../services/ServicesContext';
import { type DeviceLocation, locateDevice, type LocationFailure } from '../model/locateDevice';

export interface ActiveLocation {
  name: string;
  /** Null while the device is being located, and after a failure. */
  origin: Origin | null;
  searchCenter: Coordinates | null;
  failure: LocationFailure | null;
  isApproximate: boolean;
  /** Resolves to the device's new search centre, or null when it cannot be located. */
  refreshDeviceLocation: () => Promise<Coordinates | null>;
}

/** Returns the simulated location when one is set, and otherwise the device's. */
export function useActiveLocation(): ActiveLocation {
  const { t } = useTranslation();
  const { location } = useServices();
  const [simulatedLocation] = useSetting('simulatedLocation');
  const isSimulated = simulatedLocation !== null;
  const query = useQuery({
    queryKey: ['deviceLocation'],
    queryFn: ({ client, queryKey }) =>
      locateDevice(location, client.getQueryData<DeviceLocation>(queryKey)?.fix?.searchCenter),
    enabled: !isSimulated,
    staleTime: 60_000,
    refetchOnWindowFocus: 'always',
  });

  const fix = isSimulated ? null : query.data?.fix;
  const position = simulatedLocation ?? fix?.position;
  const center = simulatedLocation ?? fix?.searchCenter;
  const origin = useMemo(
    () => (position ? { lat: position.lat, lng: position.lng, isSimulated } : null),
    [position, isSimulated],
  );

  return {
    name: isSimulated ? (simulatedLocation.name ?? t('location.pinned')) : t('location.current'),
    origin,
    searchCenter: center ? { lat: center.lat, lng: center.lng } : null,
    failure: origin || query.isFetching ? null : (query.data?.failure ?? 'noFix'),
    isApproximate: fix?.isApproximate ?? false,
    refreshDeviceLocation: async () => (await query.refetch()).data?.fix?.searchCenter ?? null,
  };
}
