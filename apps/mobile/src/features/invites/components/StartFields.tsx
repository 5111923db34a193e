import { getDayHours, getOpenStatus, type PlaceHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Banner } from '../../../components/ui/Banner';
import { useRemoteTime } from '../../../hooks/useRemoteTime';
import { useLocale } from '../../../i18n/LocaleProvider';
import { type InviteFormValues, resolveWallTime } from '../model/inviteForm';

export function StartFields({ place }: { place: PlaceHours }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHours } = useLocale();
  const remoteTime = useRemoteTime(place.timezone);
  const { field, fieldState } = useController<InviteFormValues, 'start'>({
    name: 'start',
    rules: {
      validate: (start) =>
        resolveWallTime(start, place.timezone) > new Date() || t('invites.errors.pastTime'),
    },
  });
  const start = field.value;
  const { state } = getOpenStatus(place, resolveWallTime(start, place.timezone));
  const dayHours = getDayHours(place, start.date);

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('invites.date')}
        value={start.date}
        onChange={(date) => field.onChange({ ...start, date })}
      />
      <DateTimeField
        mode="time"
        label={t('invites.time')}
        hint={remoteTime ? t('invites.localTime', { time: remoteTime }) : undefined}
        value={start.time}
        error={fieldState.error?.message}
        onChange={(time) => field.onChange({ ...start, time })}
      />
      {state !== 'open' && state !== 'unknown' && (
        <Banner
          tone="warning"
          message={
            dayHours.state === 'open'
              ? t('invites.closedAtTime', { hours: formatDayHours(dayHours) })
              : t('invites.closedAllDay')
          }
        />
      )}
    </>
  );
}
