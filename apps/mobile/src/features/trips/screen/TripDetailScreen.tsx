import type { Category } from '@hereabouts/shared/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRemoteTime } from '../../../hooks/useRemoteTime';
import type { Trip } from '../../../stores/tripsStore';
import { joinWithDots } from '../../../utils/text';
import { OfflineBanner } from '../../offline/components/OfflineBanner';
import { PlanTab } from '../components/plan/PlanTab';
import { RecommendationsTab } from '../components/suggestions/RecommendationsTab';
import { SuggestionsTab } from '../components/suggestions/SuggestionsTab';
import { TripMenu } from '../components/TripMenu';
import { useSuggestionsQuery } from '../hooks/useSuggestionsQuery';
import { useTrip } from '../hooks/useTrip';
import { useTripFormatters } from '../hooks/useTripFormatters';

type TripTab = 'suggestions' | 'recommendations' | 'plan';

function TripDetail({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useTripFormatters();
  const remoteTime = useRemoteTime(trip.timezone);
  const query = useSuggestionsQuery(trip);
  const [tab, setTab] = useState<TripTab>(useIsOffline() ? 'plan' : 'suggestions');
  const [category, setCategory] = useState<Category>('restaurant');
  const placeCount = trip.savedPlaceIds.length;

  const header = (
    <>
      <ScreenHeader
        title={trip.destinationName}
        subtitle={joinWithDots(
          formatDateRange(trip),
          remoteTime && t('trips.timeThere', { time: remoteTime }),
        )}
        hasBackButton
        accessory={<TripMenu trip={trip} suggestions={query.data} />}
      />
      <SegmentedControl
        label={t('trips.tabs.label')}
        options={[
          { value: 'suggestions', label: t('trips.tabs.suggestions') },
          { value: 'recommendations', label: t('trips.tabs.recommendations') },
          {
            value: 'plan',
            label: joinWithDots(t('trips.tabs.plan'), placeCount > 0 && String(placeCount)),
          },
        ]}
        value={tab}
        onChange={setTab}
      />
      <OfflineBanner />
    </>
  );
  const tabProps = { trip, query, header };

  switch (tab) {
    case 'suggestions':
      return <SuggestionsTab {...tabProps} category={category} onCategoryChange={setCategory} />;
    case 'recommendations':
      return <RecommendationsTab {...tabProps} />;
    case 'plan':
      return <PlanTab {...tabProps} onBrowseSuggestions={() => setTab('suggestions')} />;
  }
}

export function TripDetailScreen({ tripId }: { tripId: string }): ReactNode {
  const trip = useTrip(tripId);
  return trip ? <TripDetail trip={trip} /> : <NotFoundScreen />;
}
