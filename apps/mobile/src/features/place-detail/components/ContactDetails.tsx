import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceStatus } from '../../../components/place/usePlaceStatus';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { buildPhoneUrl } from '../../../utils/phoneNumbers';
import { joinWithCommas } from '../../../utils/text';
import { buildWebsiteUrl, getWebsiteHost } from '../../../utils/websiteUrls';

export function ContactDetails({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { copyText, openUrl } = useSystemActions();
  const status = usePlaceStatus(place);
  const { address } = place;
  const phone = buildPhoneUrl(place.phone) ? place.phone : null;
  const phoneNote = status.state === 'closed' ? status.sentence : undefined;
  const websiteUrl = buildWebsiteUrl(place.website);
  if (!address && !phone && !websiteUrl) {
    return null;
  }

  return (
    <RowGroup>
      {address !== '' && (
        <ActionRow
          icon="location-outline"
          trailingIcon="copy-outline"
          title={address}
          label={joinWithCommas(t('place.copyAddress'), address)}
          onPress={() => copyText(address)}
        />
      )}
      {phone !== null && (
        <ActionRow
          icon="call-outline"
          trailingIcon="copy-outline"
          title={phone}
          subtitle={phoneNote}
          label={joinWithCommas(t('place.copyPhone'), phone, phoneNote)}
          onPress={() => copyText(phone)}
        />
      )}
      {websiteUrl !== null && (
        <ActionRow
          role="link"
          icon="globe-outline"
          title={getWebsiteHost(websiteUrl)}
          onPress={() => openUrl(websiteUrl)}
        />
      )}
    </RowGroup>
  );
}
