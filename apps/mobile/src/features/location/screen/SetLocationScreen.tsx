import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../../../components/place/MapCard';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Button } from '../../../components/ui/Button';
import { useSetting } from '../../../hooks/useSetting';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useServices } from '../../../services/ServicesContext';
import type { NamedLocation } from '../../../stores/settingsStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { goBack } from '../../../utils/navigation';
import { DestinationSearch } from '../components/DestinationSearch';
import { useActiveLocation } from '../hooks/useActiveLocation';

const CITY_RADIUS_M = 3000;
const WORLD_VIEWPORT = { center: { lat: 30, lng: 0 }, radiusM: 4_000_000 };

export function SetLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { location } = useServices();
  const { runSystemAction } = useSystemActions();
  const { name, origin, refreshDeviceLocation } = useActiveLocation();
  const [simulatedLocation, setSimulatedLocation] = useSetting('simulatedLocation');
  // The camera stays where it opened, so that placing the pin does not move the map.
  const [viewport] = useState(origin ? { center: origin, radiusM: CITY_RADIUS_M } : WORLD_VIEWPORT);

  function selectDestination(destination: NamedLocation | null): void {
    if (destination) {
      setSimulatedLocation(destination);
      goBack();
    }
  }

  async function selectDeviceLocation(): Promise<void> {
    await location.requestForegroundPermission();
    void refreshDeviceLocation();
    setSimulatedLocation(null);
    goBack();
  }

  return (
    <ScrollScreen>
      <ScreenHeader title={t('location.set')} subtitle={t('location.instructions')} hasBackButton />
      <DestinationSearch
        label={t('location.searchPlaceholder')}
        isLabelHidden
        value={null}
        onChange={selectDestination}
      />
      <MapCard
        {...viewport}
        pins={
          simulatedLocation
            ? [{ ...simulatedLocation, id: 'simulated', label: name, color: colors.primary }]
            : []
        }
        showsUserLocation={origin?.isSimulated === false}
        onMapPress={({ lat, lng }) => setSimulatedLocation({ name: null, lat, lng })}
      />
      {simulatedLocation && <Button label={t('location.showPlaces')} onPress={goBack} />}
      <Button
        tone="primary"
        icon="navigate"
        label={t('location.useMine')}
        onPress={() => runSystemAction(selectDeviceLocation)}
      />
    </ScrollScreen>
  );
}
