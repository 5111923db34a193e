import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { AppStores } from './createStores';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
