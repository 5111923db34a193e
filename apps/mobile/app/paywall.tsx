import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PaywallScreen } from '../src/features/subscription/screen/PaywallScreen';

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen feature={feature} />;
}
