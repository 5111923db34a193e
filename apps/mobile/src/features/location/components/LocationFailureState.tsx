import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useSystemActions } from '../../../hooks/useSystemActions';
import type { LocationFailure } from '../model/locateDevice';

interface LocationFailureStateProps {
  failure: LocationFailure;
  onRetry: () => Promise<unknown>;
}

export function LocationFailureState({ failure, onRetry }: LocationFailureStateProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useSystemActions();
  return (
    <EmptyState
      icon="location-outline"
      title={t(`location.${failure}.title`)}
      message={t(`location.${failure}.message`)}
      action={{ label: t('location.set'), onPress: () => router.navigate('/set-location') }}
      secondaryAction={
        failure === 'permissionDenied'
          ? { label: t('common.openSettings'), onPress: openSystemSettings }
          : { label: t('common.retry'), onPress: () => void onRetry() }
      }
    />
  );
}
