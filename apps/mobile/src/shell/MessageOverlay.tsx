import { useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Toast } from '../components/overlay/Toast';
import { Banner } from '../components/ui/Banner';
import { UndoToasts } from '../features/saved/components/UndoToasts';
import { useStores } from '../stores/StoresContext';
import { SCREEN_MARGIN } from '../theme/theme';

const TAB_BAR_CLEARANCE = 92;

function StorageBanners(): ReactNode {
  const { t } = useTranslation();
  const { storageStatus, retryFailedWrites } = useStores();
  const hasUnsavedChanges = useStore(storageStatus, ({ unsavedKeys }) => unsavedKeys.length > 0);
  const hasCorruptValue = useStore(storageStatus, (state) => state.hasCorruptValue);
  return (
    <>
      {hasUnsavedChanges && (
        <Banner
          tone="danger"
          message={t('errors.storageWrite')}
          action={{ label: t('common.retry'), onPress: retryFailedWrites }}
        />
      )}
      {hasCorruptValue && (
        <Banner
          tone="warning"
          message={t('errors.storageCorrupt')}
          action={{
            label: t('common.dismiss'),
            onPress: () => storageStatus.setState({ hasCorruptValue: false }),
          }}
        />
      )}
    </>
  );
}

function CurrentToast(): ReactNode {
  const store = useStores().toast;
  const { toast } = useStore(store);
  if (!toast) {
    return null;
  }

  const dismissToast = (): void => store.setState({ toast: null });
  const runAction = (): void => {
    dismissToast();
    toast.action?.onPress();
  };
  return (
    <Toast
      key={toast.id}
      message={toast.message}
      action={toast.action && { label: toast.action.label, onPress: runAction }}
      onDismiss={dismissToast}
    />
  );
}

/** Messages that belong to no single screen. */
export function MessageOverlay(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useSegments()[0] === '(tabs)';
  return (
    <View
      className="absolute left-5 right-5 gap-2"
      style={{ bottom: insets.bottom + (hasTabBar ? TAB_BAR_CLEARANCE : SCREEN_MARGIN) }}
    >
      <StorageBanners />
      <UndoToasts />
      <CurrentToast />
    </View>
  );
}
