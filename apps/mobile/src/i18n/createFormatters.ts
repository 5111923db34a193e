import { type CalendarDate, MS_PER_MINUTE } from '@hereabouts/shared/calendar';
import type { DayHours } from '@hereabouts/shared/opening-hours';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  formatTime: (minuteOfDay: number) => string;
  formatDayHours: (dayHours: DayHours) => string;
  formatNumber: (value: number) => string;
  formatRating: (rating: number) => string;
  formatDistance: (distanceM: number) => string;
}

export function createFormatters(
  t: TFunction,
  languageTag: string,
  uses24HourClock: boolean,
): Formatters {
  // Dates and times arrive as wall-clock values, so formatting in UTC leaves them unshifted.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const ratingFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  function formatDate(date: CalendarDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(date));
  }

  function formatTime(minuteOfDay: number): string {
    return timeFormat.format(new Date(minuteOfDay * MS_PER_MINUTE));
  }

  function formatDayHours({ state, ranges, isOpenAllDay }: DayHours): string {
    if (isOpenAllDay) {
      return t('status.openAllDay');
    }
    if (ranges.length === 0) {
      return t(`hours.dayState.${state}`);
    }
    return ranges
      .map((range) => `${formatTime(range.openMinute)}–${formatTime(range.closeMinute)}`)
      .join(', ');
  }

  // Units come from the translations: on iOS, Intl's unit style converts kilometres to miles.
  function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) {
      return t('units.metres', { value: numberFormat.format(roundedM) });
    }
    const distanceKm = distanceM / 1000;
    return t('units.kilometres', {
      value: numberFormat.format(distanceKm < 100 ? distanceKm : Math.round(distanceKm)),
    });
  }

  return {
    formatDate,
    formatTime,
    formatDayHours,
    formatDistance,
    formatNumber: (value) => numberFormat.format(value),
    formatRating: (rating) => ratingFormat.format(rating),
  };
}
