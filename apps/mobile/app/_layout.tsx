import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetProvider } from '../src/components/overlay/SheetProvider';
import { NowProvider } from '../src/hooks/useNow';
import { QueryProvider } from '../src/queries/QueryProvider';
import { AppEffects } from '../src/shell/AppEffects';
import { MessageOverlay } from '../src/shell/MessageOverlay';
import { PreferenceProviders } from '../src/shell/PreferenceProviders';
import { RootStack } from '../src/shell/RootStack';
import { useIsAppReady } from '../src/shell/useIsAppReady';

export { ErrorScreen as ErrorBoundary } from '../src/shell/ErrorScreen';

export default function RootLayout(): ReactNode {
  if (!useIsAppReady()) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <PreferenceProviders>
        <QueryProvider>
          <NowProvider>
            <SheetProvider>
              <RootStack />
            </SheetProvider>
            <MessageOverlay />
            <AppEffects />
          </NowProvider>
        </QueryProvider>
      </PreferenceProviders>
    </GestureHandlerRootView>
  );
}
