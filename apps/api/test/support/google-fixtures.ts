import { getWeekday } from '@hereabouts/shared/calendar';
import type {
  GoogleDate,
  GooglePeriod,
  GooglePoint,
} from '../../src/modules/places/integrations/google/google-schemas';

// Every fixture is fictional. Google's terms forbid storing real responses.

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Returns a café in Lisbon with no optional field except `types`. */
export function buildGooglePlace(overrides: object = {}): object {
  return {
    id: 'place-1',
    displayName: { text: 'Café Amêndoa', languageCode: 'pt' },
    location: { latitude: 38.711, longitude: -9.139 },
    types: ['cafe', 'food', 'establishment'],
    ...overrides,
  };
}

export function buildGoogleError(status: string, message: string, reason?: string): object {
  const details = reason && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
  return { error: { status, message, details } };
}

/** Example: `buildGoogleDate('2027-02-08')`. */
export function buildGoogleDate(date: string): GoogleDate {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

function buildPoint(description: string): GooglePoint {
  const [dayText = '', hour, minute, flag] = description.split(/[ :]/);
  const time = { hour: Number(hour), minute: Number(minute) };
  if (WEEKDAYS.includes(dayText)) {
    return { day: WEEKDAYS.indexOf(dayText), ...time };
  }
  const truncated = flag === 'truncated' ? true : undefined;
  return { day: getWeekday(dayText), ...time, date: buildGoogleDate(dayText), truncated };
}

/**
 * A point of regular hours is written as `Mon 19:00`, and a point of current hours as
 * `2027-02-08 19:00` or `2027-02-14 23:59 truncated`.
 */
export function buildGooglePeriod(open: string, close?: string): GooglePeriod {
  return { open: buildPoint(open), close: close ? buildPoint(close) : undefined };
}
