import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SegmentedRow } from '../../../components/rows/SegmentedRow';
import { Section } from '../../../components/ui/Section';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n/LocaleProvider';
import { AlertSwitchRow } from './AlertSwitchRow';

const ALERT_DISTANCES_M = [100, 200, 500];

export function AlertSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const [alertsOn, setAlertsOn] = useSetting('alertsOn');
  const [alertDistanceM, setAlertDistanceM] = useSetting('alertDistanceM');
  return (
    <Section title={t('settings.alerts')}>
      <RowGroup>
        <AlertSwitchRow
          title={t('alerts.title')}
          subtitle={t('alerts.settingsHint')}
          isEnabled={alertsOn}
          onChange={setAlertsOn}
        />
        <SegmentedRow
          icon="radio-outline"
          label={t('alerts.distance')}
          options={ALERT_DISTANCES_M.map((value) => ({ value, label: formatDistance(value) }))}
          value={alertDistanceM}
          onChange={setAlertDistanceM}
        />
      </RowGroup>
    </Section>
  );
}
