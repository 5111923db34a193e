import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '../../utils/useRequiredContext';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Flattening would rebuild the native children whenever the props below change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Hides the screens from a screen reader while the calling sheet is mounted. */
export function useModalAccessibility(): void {
  const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
