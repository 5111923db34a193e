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
  checkSaveLimit: () => boolean;
  /** Only a saved place can have an alert, so turning one on saves the place. */
  ensureSaved: () => void;
}

export function PlaceAlertRow({
  placeId,
  checkSaveLimit,
  ensureSaved,
}: PlaceAlertRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const stores = useStores();
  const savedPlace = useSavedPlace(placeId);
  const [alertsOn, setAlertsOn] = useSetting('alertsOn');
  const [alertDistanceM] = useSetting('alertDistanceM');

  function setAlertEnabled(alertEnabled: boolean): void {
    if (alertEnabled) {
      ensureSaved();
      setAlertsOn(true);
    }
    updateSavedPlace(stores.savedPlaces, placeId, { alertEnabled });
  }

  return (
    <AlertSwitchRow
      title={t('alerts.placeSwitch')}
      subtitle={t('alerts.placeSwitchHint', { distance: formatDistance(alertDistanceM) })}
      isEnabled={alertsOn && savedPlace?.alertEnabled === true}
      canEnable={checkSaveLimit}
      onChange={setAlertEnabled}
    />
  );
}
