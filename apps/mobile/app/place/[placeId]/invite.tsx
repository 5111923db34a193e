import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewInviteScreen } from '../../../src/features/invites/screen/NewInviteScreen';

export default function NewInviteRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return <NewInviteScreen placeId={placeId} />;
}
