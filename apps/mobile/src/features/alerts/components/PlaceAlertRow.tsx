import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedPlace } from '../../../hooks/useSavedPlaces';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n/LocaleProvider';
import { updateSavedPlace } from '../../../stores/savedPlacesStore';
import { useStores } from '../../../stores/StoresContext';
import { AlertSwitchRow } from './AlertSwitchRow';

interface PlaceAlertRowProps {
  placeId: string;
  /** Only a saved place can have an alert. Returns false when the tier's limit prevents the save. */
  ensureSaved: () => boolean;
}

export function PlaceAlertRow({ placeId, ensureSaved }: PlaceAlertRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const stores = useStores();
  const savedPlace = useSavedPlace(placeId);
  const [alertsOn, setAlertsOn] = useSetting('alertsOn');
  const [alertDistanceM] = useSetting('alertDistanceM');

  function setAlertEnabled(alertEnabled: boolean): void {
    updateSavedPlace(stores.savedPlaces, placeId, { alertEnabled });
    if (alertEnabled) {
      setAlertsOn(true);
    }
  }

  return (
    <AlertSwitchRow
      title={t('alerts.placeSwitch')}
      subtitle={t('alerts.placeSwitchHint', { distance: formatDistance(alertDistanceM) })}
      isEnabled={alertsOn && savedPlace?.alertEnabled === true}
      canEnable={ensureSaved}
      onChange={setAlertEnabled}
    />
  );
}
