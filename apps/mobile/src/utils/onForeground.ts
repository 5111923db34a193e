import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/interfaces/Unsubscribe';

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
