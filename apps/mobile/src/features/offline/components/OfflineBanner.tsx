import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** Renders nothing while the phone is online. */
export function OfflineBanner({ onRetry }: { onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      message={t('offline.banner')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
