import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSetting } from '../../src/hooks/useSetting';
import { TabBar } from '../../src/shell/TabBar';

export default function TabsLayout(): ReactNode {
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  if (!hasCompletedOnboarding) {
    return <Redirect href="/onboarding" />;
  }
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
