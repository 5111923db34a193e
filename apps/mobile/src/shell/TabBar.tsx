import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { CARD_SHADOW } from '../theme/theme';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.nearby', icon: 'compass' },
  { routeName: 'saved', labelKey: 'tabs.saved', icon: 'bookmark' },
  { routeName: 'trips', labelKey: 'tabs.trips', icon: 'airplane' },
  { routeName: 'invites', labelKey: 'tabs.invites', icon: 'mail' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;
const MIN_BOTTOM_MARGIN = 16;
// iOS has no trait for `tab` or `tablist`; VoiceOver announces buttons inside a `tabbar` as tabs.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="absolute bottom-0 left-0 right-0 px-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
    >
      <View
        testID="tab-bar"
        accessibilityRole={ROLES.bar}
        className="flex-row rounded-full border border-border bg-surface px-2"
        style={CARD_SHADOW}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === activeRouteName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role={ROLES.tab}
              label={t(labelKey)}
              aria-selected={isSelected}
              // As in the system tab bar, labels keep their size and a long press enlarges them.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              className="shrink grow items-center gap-0.5 pb-1.5 pt-2.5"
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
              <Text
                variant="caption"
                color={color}
                isBold
                allowFontScaling={false}
                numberOfLines={1}
              >
                {t(labelKey)}
              </Text>
              <View
                className={`h-1 w-4 rounded-full ${isSelected ? 'bg-primary' : 'bg-surface'}`}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
