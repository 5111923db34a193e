import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../../components/place/QueryFallback';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Section } from '../../../../components/ui/Section';
import { useExploreNearbyAction } from '../../../../hooks/useExploreNearbyAction';
import { useSavedPlaces } from '../../../../hooks/useSavedPlaces';
import { useFeatureGate } from '../../../subscription/hooks/useFeatureGate';
import { recommendPlaces } from '../../model/suggestions';
import { RegularHoursNote } from '../RegularHoursNote';
import type { TripTabProps } from '../TripTabProps';
import { SuggestionList } from './SuggestionList';

export function RecommendationsTab({ trip, query, header }: TripTabProps): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  const { isLocked, openPaywall } = useFeatureGate('recommendations');
  const savedPlaces = useSavedPlaces().map(({ place }) => place);
  const recommendations = isLocked ? [] : recommendPlaces(query.data ?? [], savedPlaces, trip);

  function renderFallback(): ReactElement {
    if (isLocked) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={t('recommendations.locked.title')}
          message={t('recommendations.locked.message')}
          action={{ label: t('subscription.upgrade'), onPress: openPaywall }}
        />
      );
    }
    if (savedPlaces.length > 0 && !query.data) {
      return <QueryFallback query={query} />;
    }
    return (
      <EmptyState
        icon="sparkles-outline"
        title={t(
          savedPlaces.length === 0 ? 'recommendations.noSaves' : 'recommendations.noMatches',
        )}
        message={t('recommendations.emptyMessage')}
        action={exploreNearbyAction}
      />
    );
  }

  return (
    <SuggestionList
      trip={trip}
      suggestions={recommendations.map(({ place, category, savedCount }) => ({
        place,
        reason: t(`recommendations.reasons.${category}`, { count: savedCount }),
      }))}
      fallback={renderFallback()}
      header={
        <>
          {header}
          <Section title={t('recommendations.title')}>
            <RegularHoursNote trip={trip} places={recommendations.map(({ place }) => place)} />
          </Section>
        </>
      }
    />
  );
}
