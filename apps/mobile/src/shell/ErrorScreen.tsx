import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../components/screen/ScrollScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { PreferenceProviders } from './PreferenceProviders';

function ErrorMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <View className="grow justify-center">
        <EmptyState
          icon="warning-outline"
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    </ScrollScreen>
  );
}

/** It replaces the root layout, so it brings its own providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <PreferenceProviders>
      <ErrorMessage onRetry={() => void retry()} />
    </PreferenceProviders>
  );
}
