import { getLocalTime } from '@hereabouts/shared/calendar';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../i18n/createFormatters';
import type { Contact } from '../../../services/interfaces/ContactsService';
import type { ShareOutcome, SharingService } from '../../../services/interfaces/SharingService';
import type { Invite } from '../../../stores/invitesStore';
import { buildPlaceUrl } from '../../../utils/mapUrls';

/** Formats the start on the wall clock of the place. */
export function formatInviteStart(
  { startsAt, place }: Invite,
  { formatDate, formatTime }: Formatters,
): { day: string; time: string } {
  const { date, minuteOfDay } = getLocalTime(new Date(startsAt), place.timezone);
  return { day: formatDate(date, 'weekdayDayMonth'), time: formatTime(minuteOfDay) };
}

export function formatInviteMessage(invite: Invite, t: TFunction, formatters: Formatters): string {
  const invitation = t('invites.message', {
    name: invite.place.name,
    ...formatInviteStart(invite, formatters),
  });
  return [invitation, invite.note.trim(), buildPlaceUrl(invite.place)].filter(Boolean).join('\n');
}

/** Opens the SMS composer when every recipient has a phone number, otherwise the share sheet. */
export async function sendMessage(
  sharing: SharingService,
  recipients: Contact[],
  message: string,
): Promise<ShareOutcome> {
  const phoneNumbers = recipients.flatMap(({ phone }) => phone ?? []);
  if (phoneNumbers.length === recipients.length && (await sharing.canSendSms())) {
    return sharing.sendSms(phoneNumbers, message);
  }
  return sharing.shareText(message);
}
