import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InviteScreen } from '../../src/features/invites/screen/InviteScreen';

export default function InviteRoute(): ReactNode {
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  return <InviteScreen inviteId={inviteId} />;
}
