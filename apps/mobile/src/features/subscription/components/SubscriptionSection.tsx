import { getLocalTime } from '@hereabouts/shared/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { QueryError } from '../../../components/place/QueryError';
import { ActionRow } from '../../../components/rows/ActionRow';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Section } from '../../../components/ui/Section';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { useEntitlementQuery } from '../hooks/useEntitlementQuery';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { useTier } from '../hooks/useTier';

function useExpiryText(): string | undefined {
  const { t } = useTranslation();
  const { deviceTimezone, formatDate } = useLocale();
  const { entitlement } = useStore(useStores().entitlement);
  if (!entitlement?.expiresAt) {
    return undefined;
  }
  const date = formatDate(
    getLocalTime(new Date(entitlement.expiresAt), deviceTimezone).date,
    'dayMonthYear',
  );
  return t(entitlement.willRenew ? 'subscription.renewsOn' : 'subscription.endsOn', { date });
}

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { openUrl } = useSystemActions();
  const tier = useTier();
  const expiryText = useExpiryText();
  const entitlementQuery = useEntitlementQuery();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const isFree = tier === 'free';

  return (
    <Section title={t('subscription.title')}>
      <QueryError
        query={entitlementQuery}
        variant="banner"
        failureTitle={t('subscription.refreshFailed')}
      />
      <RowGroup>
        <Row
          icon="ribbon-outline"
          title={t(`subscription.tier.${tier}`)}
          subtitle={isFree ? undefined : expiryText}
        />
        {isFree ? (
          <ActionRow
            icon="sparkles-outline"
            title={t('subscription.upgrade')}
            onPress={() => router.navigate('/paywall')}
          />
        ) : (
          <ActionRow
            role="link"
            icon="card-outline"
            title={t('subscription.manage')}
            onPress={() => openUrl(billing.managementUrl)}
          />
        )}
        <ActionRow
          icon="refresh-outline"
          title={t('subscription.restore')}
          subtitle={isRestoring ? t('subscription.restoring') : undefined}
          onPress={restorePurchases}
        />
      </RowGroup>
    </Section>
  );
}
