import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListScreen } from '../../../components/screen/ListScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useExploreNearbyAction } from '../../../hooks/useExploreNearbyAction';
import { useStores } from '../../../stores/StoresContext';
import { InviteCard } from '../components/InviteCard';

export function InviteListScreen(): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  const { invites } = useStore(useStores().invites);
  return (
    <ListScreen
      header={<ScreenHeader title={t('invites.title')} />}
      data={invites}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <InviteCard invite={item} onPress={() => router.navigate(`/invite/${item.id}`)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="mail-outline"
          title={t('invites.empty.title')}
          message={t('invites.empty.message')}
          action={exploreNearbyAction}
        />
      }
    />
  );
}
