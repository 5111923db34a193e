import { getLocalTime } from '@hereabouts/shared/calendar';
import type { PhotoAttribution, Place } from '@hereabouts/shared/contract';
import { getOpenStatus } from '@hereabouts/shared/opening-hours';
import { getCyclicItem } from './cyclic-list';
import { buildCurrentPeriods } from './hours/current-periods';
import { parseHours } from './hours/parse-hours';
import { formatWeeklyHours } from './hours/weekly-hours';
import { listPhotoRefs } from './photos/scenes';
import type { SamplePlace } from './sample-data';
import { buildAuthorUrl, buildPlaceUrl } from './sample-urls';

type HoursFields = Pick<
  Place,
  'openNow' | 'weeklyHours' | 'regularPeriods' | 'currentPeriods' | 'kitchenPeriods'
>;

const UNKNOWN_HOURS: HoursFields = {
  openNow: null,
  weeklyHours: [],
  regularPeriods: null,
  currentPeriods: null,
  kitchenPeriods: null,
};

function buildHoursFields(sample: SamplePlace, now: Date): HoursFields {
  const { businessStatus, hours, kitchenHours, holiday } = sample;
  if (!hours) {
    return UNKNOWN_HOURS;
  }
  const { timezone } = sample.city;
  const today = getLocalTime(now, timezone).date;
  const regularPeriods = parseHours(hours);
  const currentPeriods = buildCurrentPeriods(regularPeriods, today, holiday);
  const status = getOpenStatus({ businessStatus, timezone, regularPeriods, currentPeriods }, now);
  return {
    openNow: status.state === 'open',
    weeklyHours: formatWeeklyHours(regularPeriods),
    regularPeriods,
    currentPeriods,
    kitchenPeriods: kitchenHours ? parseHours(kitchenHours) : null,
  };
}

function buildPhotoAttribution(sample: SamplePlace, photoIndex: number): PhotoAttribution {
  const author = getCyclicItem(sample.city.authors, sample.indexInCity + photoIndex);
  return {
    authors: [{ name: author, url: buildAuthorUrl(author) }],
    sourceUrl: `${buildPlaceUrl(sample.id)}/photos/${photoIndex}`,
  };
}

export function buildPlaceDetails(sample: SamplePlace, now: Date): Place {
  const mapsUrl = buildPlaceUrl(sample.id);
  const photoRefs = listPhotoRefs(sample);
  return {
    id: sample.id,
    name: sample.name,
    categories: sample.kind.categories,
    primaryTypeLabel: sample.typeLabel ?? sample.kind.typeLabel,
    ...sample.location,
    timezone: sample.city.timezone,
    address: sample.address,
    phone: sample.phone,
    website: sample.website,
    mapsUrl,
    reviewsUrl: `${mapsUrl}/reviews`,
    rating: sample.rating?.average ?? null,
    ratingCount: sample.rating?.count ?? 0,
    priceLevel: sample.priceLevel,
    businessStatus: sample.businessStatus,
    ...buildHoursFields(sample, now),
    photoRefs,
    photoAttributions: photoRefs.map((_, photoIndex) => buildPhotoAttribution(sample, photoIndex)),
    attributions: [],
    fetchedAt: now.toISOString(),
  };
}

export function buildSearchResult(sample: SamplePlace, now: Date): Place {
  return { ...buildPlaceDetails(sample, now), reviewsUrl: null };
}
