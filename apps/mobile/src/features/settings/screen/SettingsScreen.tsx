import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/rows/ActionRow';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Section } from '../../../components/ui/Section';
import { useSetting } from '../../../hooks/useSetting';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useServices } from '../../../services/ServicesContext';
import { AlertSettingsSection } from '../../alerts/components/AlertSettingsSection';
import { ExportRow } from '../../export/components/ExportRow';
import { SubscriptionSection } from '../../subscription/components/SubscriptionSection';
import { PreferenceSections } from '../components/PreferenceSections';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const { openUrl } = useSystemActions();
  const [hasOptedOut, setHasOptedOut] = useSetting('analyticsOptOut');

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.title')} />
      <PreferenceSections />
      <AlertSettingsSection />
      <SubscriptionSection />
      <Section title={t('settings.data')}>
        <RowGroup>
          <ExportRow />
          <SwitchRow
            icon="stats-chart-outline"
            title={t('settings.analytics')}
            subtitle={t('settings.analyticsHint')}
            value={!hasOptedOut}
            onChange={(isEnabled) => setHasOptedOut(!isEnabled)}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.about')}>
        <RowGroup>
          <ActionRow
            role="link"
            icon="document-text-outline"
            title={t('common.terms')}
            onPress={() => openUrl(legalUrls.terms)}
          />
          <ActionRow
            role="link"
            icon="shield-checkmark-outline"
            title={t('common.privacy')}
            onPress={() => openUrl(legalUrls.privacy)}
          />
          <Row
            icon="information-circle-outline"
            title={t('settings.version')}
            subtitle={Constants.expoConfig?.version}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
