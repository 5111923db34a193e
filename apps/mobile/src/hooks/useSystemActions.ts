import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { useShowToast } from './useShowToast';

interface SystemActions {
  openUrl: (url: string) => void;
  openSystemSettings: () => void;
  shareText: (message: string) => void;
  copyText: (text: string) => void;
  /** Runs any other call into the OS with the same failure message. */
  runSystemAction: (action: () => Promise<unknown>) => void;
}

/** Each action shows a message when the OS cannot perform it. */
export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch {
      showToast(t('errors.systemAction'));
    }
  }

  return {
    // `canOpenURL` gives false negatives for `tel:`, so the URL is opened without asking first.
    openUrl: (url) => void runAction(() => Linking.openURL(url)),
    openSystemSettings: () => void runAction(() => Linking.openSettings()),
    shareText: (message) => void runAction(() => sharing.shareText(message)),
    copyText: (text) =>
      void runAction(async () => {
        await setStringAsync(text);
        showToast(t('common.copied'));
      }),
    runSystemAction: (action) => void runAction(action),
  };
}
