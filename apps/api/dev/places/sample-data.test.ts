import { detailsResponseSchema, photoRequestSchema } from '@hereabouts/shared/contract';
import { icons as notoEmoji } from '@iconify-json/noto';
import { buildPlaceDetails, buildSearchResult } from './build-place';
import { buildReviews } from './build-reviews';
import { listPhotoRefs } from './photos/scenes';
import { SAMPLE_PLACES } from './sample-data';
import { searchSamplePlaces } from './search-places';

const NOW = new Date('2027-02-08T12:00:00Z');
const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));

describe('sample data', () => {
  it.each(SAMPLE_PLACES)('satisfies the contract for $id', (sample) => {
    const details = {
      place: buildPlaceDetails(sample, NOW),
      reviews: buildReviews(sample, 'en', NOW),
    };

    expect(detailsResponseSchema.parse(details)).toEqual(details);
  });

  it('has unique place IDs', () => {
    const placeIds = SAMPLE_PLACES.map(({ id }) => id);

    expect(placeIds).toEqual([...new Set(placeIds)]);
  });

  it('has photo references that the photo endpoint accepts', () => {
    const photoRefs = SAMPLE_PLACES.flatMap(listPhotoRefs);

    expect(photoRequestSchema.shape.photoRef.array().parse(photoRefs)).toEqual(photoRefs);
  });

  it('uses only illustrations that Noto Emoji has', () => {
    const iconNames = SAMPLE_PLACES.flatMap(({ kind }) => Object.values(kind.illustrations).flat());

    expect(iconNames.filter((iconName) => !(iconName in notoEmoji.icons))).toEqual([]);
  });

  it.each(HOURS_OF_DAY)('mixes open and closed places in Lisbon on Monday at %s:30', (hour) => {
    const now = new Date(`2027-02-08T${hour}:30:00Z`);
    const samples = searchSamplePlaces({
      lat: 38.7107,
      lng: -9.1365,
      radiusM: 830,
      language: 'en',
    });

    const places = samples.map((sample) => buildSearchResult(sample, now));

    expect(places.filter(({ openNow }) => openNow === true).length).toBeGreaterThanOrEqual(4);
    expect(places.filter(({ openNow }) => openNow === false).length).toBeGreaterThanOrEqual(4);
  });
});
