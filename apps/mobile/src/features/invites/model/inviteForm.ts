import { type CalendarDate, getInstant, getLocalTime } from '@hereabouts/shared/calendar';
import type { Invite } from '../../../stores/invitesStore';
import { type PlaceSummary, summarizePlace } from '../../../stores/placeSummary';
import { parseTimeOfDay, serializeTimeOfDay } from '../../../utils/timeOfDay';

export const MAX_NOTE_LENGTH = 200;

/** A date and an `HH:mm` time on the wall clock of the place. */
export interface WallTime {
  date: CalendarDate;
  time: string;
}

export interface InviteFormValues extends Pick<Invite, 'note' | 'recipients' | 'recipientText'> {
  start: WallTime;
}

export function resolveWallTime({ date, time }: WallTime, timezone: string): Date {
  return getInstant({ date, minuteOfDay: parseTimeOfDay(time) }, timezone);
}

/** The draft starts on the first full hour that is at least an hour away. */
export function createDraftInvite(id: string, place: PlaceSummary, now: Date): Invite {
  const { date, minuteOfDay } = getLocalTime(now, place.timezone);
  const startMinute = (Math.ceil(minuteOfDay / 60) + 1) * 60;
  return {
    id,
    placeId: place.id,
    place: summarizePlace(place),
    startsAt: getInstant({ date, minuteOfDay: startMinute }, place.timezone).toISOString(),
    note: '',
    recipients: [],
    recipientText: '',
    status: 'draft',
    createdAt: now.toISOString(),
  };
}

export function getFormValues({
  place,
  startsAt,
  note,
  recipients,
  recipientText,
}: Invite): InviteFormValues {
  const { date, minuteOfDay } = getLocalTime(new Date(startsAt), place.timezone);
  return {
    start: { date, time: serializeTimeOfDay(minuteOfDay) },
    note,
    recipients,
    recipientText,
  };
}

export function applyFormValues(invite: Invite, { start, ...values }: InviteFormValues): Invite {
  return {
    ...invite,
    ...values,
    startsAt: resolveWallTime(start, invite.place.timezone).toISOString(),
  };
}
