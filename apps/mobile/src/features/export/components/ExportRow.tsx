import { getLocalTime } from '@hereabouts/shared/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/rows/ActionRow';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { buildExportFile } from '../model/buildExportFile';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { deviceTimezone } = useLocale();
  const { sharing } = useServices();
  const stores = useStores();
  const { runSystemAction } = useSystemActions();
  const { isLocked, runIfUnlocked } = useFeatureGate('export');

  function shareExportFile(): void {
    const now = new Date();
    const fileName = `hereabouts-${getLocalTime(now, deviceTimezone).date}.json`;
    const json = JSON.stringify(buildExportFile(stores, now), null, 2);
    runSystemAction(() => sharing.shareJsonFile(fileName, json));
  }

  return (
    <ActionRow
      icon="download-outline"
      title={t('settings.export')}
      subtitle={t('settings.exportHint')}
      isLocked={isLocked}
      onPress={() => runIfUnlocked(shareExportFile)}
    />
  );
}
