import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from './Screen';
import { useContentPadding } from './useContentPadding';

interface ListScreenProps<Item> extends FlashListProps<Item> {
  /** Scrolls with the rows, so that large text leaves room for them. */
  header: ReactNode;
}

// By default the list scrolls to follow its first visible row when the rows are reordered.
const KEEP_SCROLL_OFFSET = { disabled: true };

// How far beyond the screen rows are mounted. Each mounted row requests a billed photo.
const DRAW_DISTANCE = 200;

function RowGap(): ReactNode {
  return <View className="h-3" />;
}

export function ListScreen<Item>({ header, ...listProps }: ListScreenProps<Item>): ReactNode {
  const padding = useContentPadding();
  return (
    <Screen>
      <FlashList
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={padding}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponent={<View className="gap-4 pb-4">{header}</View>}
        {...listProps}
      />
    </Screen>
  );
}
