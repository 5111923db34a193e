import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { LabeledAction } from '../stores/toastStore';

function openNearby(): void {
  if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    router.navigate('/');
  }
}

/** The next step of an empty state that has none of its own. */
export function useExploreNearbyAction(): LabeledAction {
  const { t } = useTranslation();
  return { label: t('common.exploreNearby'), onPress: openNearby };
}
