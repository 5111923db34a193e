import { useStore } from 'zustand';
import type { SettingsState } from '../stores/settingsStore';
import { useStores } from '../stores/StoresContext';

export function useSetting<Name extends keyof SettingsState>(
  name: Name,
): [SettingsState[Name], (value: SettingsState[Name]) => void] {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state[name]);
  return [value, (newValue) => settings.setState({ [name]: newValue })];
}
