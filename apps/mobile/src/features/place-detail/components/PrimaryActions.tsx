import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSetting } from '../../../hooks/useSetting';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { buildAppleDirectionsUrl, buildGoogleDirectionsUrl } from '../../../utils/mapUrls';
import { buildPhoneUrl } from '../../../utils/phoneNumbers';
import { buildWebsiteUrl } from '../../../utils/websiteUrls';
import { useSaveControl } from '../../saved/hooks/useSaveControl';
import { ActionTile } from './ActionTile';

const buildDirectionsUrl =
  Platform.OS === 'ios' ? buildAppleDirectionsUrl : buildGoogleDirectionsUrl;

export function PrimaryActions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const [travelMode] = useSetting('travelMode');
  const { isSaved, toggleSaved } = useSaveControl(place);
  const phoneUrl = buildPhoneUrl(place.phone);
  const websiteUrl = buildWebsiteUrl(place.website);

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionTile
        isPrimary
        icon="navigate"
        label={t('place.navigate')}
        onPress={() => openUrl(buildDirectionsUrl(place, travelMode))}
      />
      {phoneUrl !== null && (
        <ActionTile icon="call-outline" label={t('place.call')} onPress={() => openUrl(phoneUrl)} />
      )}
      {websiteUrl !== null && (
        <ActionTile
          icon="globe-outline"
          label={t('place.website')}
          onPress={() => openUrl(websiteUrl)}
        />
      )}
      <ActionTile
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'place.saved' : 'place.save')}
        onPress={toggleSaved}
      />
    </View>
  );
}
