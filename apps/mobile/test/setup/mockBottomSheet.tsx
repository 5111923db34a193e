import { Portal, PortalProvider as MockModalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { ScrollView as MockScrollView } from 'react-native';

function MockModal({ children }: { children: ReactNode }): ReactNode {
  return <Portal>{children}</Portal>;
}

// The real sheet needs layout to open and close. The library's own mock has no portal, so it would
// leave a sheet inside the screen that the sheet hides from accessibility queries.
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModal: MockModal,
  BottomSheetModalProvider: MockModalProvider,
  BottomSheetScrollView: MockScrollView,
}));
