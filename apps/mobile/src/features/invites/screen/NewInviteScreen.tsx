import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceFallbackScreen } from '../../../components/place/PlaceFallbackScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { useCachedPlace } from '../../../hooks/useCachedPlace';
import { usePlaceDetailsQuery } from '../../../queries/usePlaceDetailsQuery';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { InviteForm } from '../components/InviteForm';
import { createDraftInvite } from '../model/inviteForm';

function NewInvite({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const [draft] = useState(() => createDraftInvite(randomUUID(), place, new Date()));
  return (
    <ScrollScreen>
      <ScreenHeader title={t('invites.create')} subtitle={place.name} hasBackButton />
      <InviteForm draft={draft} placeHours={place} />
    </ScrollScreen>
  );
}

export function NewInviteScreen({ placeId }: { placeId: string }): ReactNode {
  const query = usePlaceDetailsQuery(placeId);
  const { searchResult, summary } = useCachedPlace(placeId);
  const place = query.data?.place ?? searchResult ?? summary;
  return place ? <NewInvite key={placeId} place={place} /> : <PlaceFallbackScreen query={query} />;
}
