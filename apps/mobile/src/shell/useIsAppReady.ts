import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { purgeExpiredRemovals } from '../features/saved/model/removals';
import { useStores } from '../stores/StoresContext';
import { FONT_SOURCES } from '../theme/fonts';
import { onForeground } from '../utils/onForeground';

function useHasHydrated(): boolean {
  const stores = useStores();
  const [hasHydrated, setHasHydrated] = useState(false);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    stores
      .hydrateAll()
      .then(() => {
        purgeExpiredRemovals(stores, new Date());
        setHasHydrated(true);
      })
      .catch((cause: unknown) => setError(new Error('Store hydration failed', { cause })));
  }, [stores]);

  // Running on defaults would let the next write replace the user's stored data.
  if (error) {
    throw error;
  }
  return hasHydrated;
}

/** iOS renders the app when a geofence launches it in the background, where nothing may load. */
function useHasBeenVisible(): boolean {
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  const isVisible = useSyncExternalStore(
    onForeground,
    () => AppState.currentState !== 'background',
  );
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }
  return hasBeenVisible;
}

export function useIsAppReady(): boolean {
  const hasHydrated = useHasHydrated();
  const hasBeenVisible = useHasBeenVisible();
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const isReady = hasHydrated && hasBeenVisible && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
