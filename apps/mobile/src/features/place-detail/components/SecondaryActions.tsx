import type { Place } from '@hereabouts/shared/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useServices } from '../../../services/ServicesContext';
import { buildWebsiteUrl } from '../../../utils/websiteUrls';
import { PlaceAlertRow } from '../../alerts/components/PlaceAlertRow';
import { AddToCollectionRow } from '../../collections/components/AddToCollectionRow';
import { useSaveControl } from '../../saved/hooks/useSaveControl';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

export function SecondaryActions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { runSystemAction } = useSystemActions();
  const { checkSaveLimit, ensureSaved } = useSaveControl(place);
  const contactsGate = useFeatureGate('contacts');

  function openContactForm(): void {
    const { name, phone, address } = place;
    const contact = { name, phone, address, website: buildWebsiteUrl(place.website) };
    runSystemAction(() => contacts.openContactForm(contact, t('common.cancel')));
  }

  return (
    <RowGroup>
      <ActionRow
        icon="mail-outline"
        title={t('invites.create')}
        onPress={() =>
          router.navigate({ pathname: '/place/[placeId]/invite', params: { placeId: place.id } })
        }
      />
      <PlaceAlertRow placeId={place.id} checkSaveLimit={checkSaveLimit} ensureSaved={ensureSaved} />
      <AddToCollectionRow placeId={place.id} ensureSaved={ensureSaved} />
      <ActionRow
        icon="person-add-outline"
        title={t('place.addToContacts')}
        isLocked={contactsGate.isLocked}
        onPress={() => contactsGate.runIfUnlocked(openContactForm)}
      />
    </RowGroup>
  );
}
