import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryIcon } from '../../../components/place/categoryIcons';
import { ThumbnailRow } from '../../../components/place/ThumbnailRow';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useLocale } from '../../../i18n/LocaleProvider';
import type { Invite, InviteStatus } from '../../../stores/invitesStore';
import type { Tone } from '../../../theme/theme';
import { joinWithCommas } from '../../../utils/text';
import { formatInviteStart } from '../model/inviteMessage';

const STATUS_TONES: Record<InviteStatus, Tone> = {
  draft: 'neutral',
  sent: 'success',
  cancelled: 'danger',
};

export function InviteCard({
  invite,
  onPress,
}: {
  invite: Invite;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const start = formatInviteStart(invite, useLocale());
  const status = t(`invites.status.${invite.status}`);
  const recipientCount = t('invites.recipientCount', { count: invite.recipients.length });
  return (
    <Card>
      <ThumbnailRow
        title={invite.place.name}
        subtitle={t('dates.dayAndTime', start)}
        photoUri={undefined}
        placeholderIcon={getCategoryIcon(invite.place.categories[0])}
        spokenText={joinWithCommas(status, recipientCount)}
        onPress={onPress}
      >
        <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
          <Badge label={status} tone={STATUS_TONES[invite.status]} hasDot />
          <Text variant="label" color="textMuted">
            {recipientCount}
          </Text>
        </View>
      </ThumbnailRow>
    </Card>
  );
}
