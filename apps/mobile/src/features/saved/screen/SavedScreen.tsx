import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/screen/ListScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { useExploreNearbyAction } from '../../../hooks/useExploreNearbyAction';
import { useSavedPlaces } from '../../../hooks/useSavedPlaces';
import { CollectionsSection } from '../../collections/components/CollectionsSection';
import { useActiveLocation } from '../../location/hooks/useActiveLocation';
import { OfflineBanner } from '../../offline/components/OfflineBanner';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { useTierLimits } from '../../subscription/hooks/useTier';
import { RemovableSavedRow } from '../components/RemovableSavedRow';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  const savedPlaces = useSavedPlaces();
  const { origin } = useActiveLocation();
  const { isLocked, openPaywall } = useFeatureGate('unlimitedSaves');
  const usage = { used: savedPlaces.length, limit: useTierLimits().maxSavedPlaceCount };

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader
            title={t('saved.title')}
            accessory={
              isLocked && (
                <Button
                  isCompact
                  tone="primary"
                  label={t('common.usage', usage)}
                  aria-label={t('saved.usage', usage)}
                  onPress={openPaywall}
                />
              )
            }
          />
          <OfflineBanner />
          <CollectionsSection />
          {savedPlaces.length > 0 && <Section title={t('saved.places')} />}
        </>
      }
      data={savedPlaces}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RemovableSavedRow place={item.place} origin={origin} />}
      ListEmptyComponent={
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
          action={exploreNearbyAction}
        />
      }
    />
  );
}
