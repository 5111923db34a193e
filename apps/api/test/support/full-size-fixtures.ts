import { createHash } from 'node:crypto';
import { listDates } from '@hereabouts/shared/calendar';
import { buildGooglePeriod, buildGooglePlace } from './google-fixtures';

const PAGE_SIZE = 20;
const PHOTO_COUNT = 10;
const REVIEW_COUNT = 5;
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const REVIEW_TEXTS = [
  'We came for a late lunch and stayed until the lamps went on. The grilled sardines were smoky and fresh, the bread was still warm, and our waiter found a quiet corner for the pram without being asked. Book ahead at weekends, because the queue reaches the tram stop.',
  'Good coffee and an honest custard tart, although the room gets loud after nine. Prices are fair for this part of town. Card payments work only above five euros, so carry some coins, and take the table by the tiled staircase if it happens to be free.',
  'Our second visit was better than the first. The octopus rice feeds two hungry people, the house white comes from a cousin in Setúbal, and nobody hurried us when the kitchen closed. Vegetarians have three proper dishes rather than a side salad.',
  'Lovely terrace with a view across the river, but service slowed badly once a large group arrived. Starters took forty minutes and one order was forgotten. The manager apologised and removed dessert from the bill, which we appreciated.',
  'A neighbourhood favourite that has kept its character. Regulars read newspapers at the counter, the daily specials are written on paper tablecloths, and everything tastes home-made. There are two steep steps at the entrance and no ramp.',
];

/** Returns deterministic text that compresses as poorly as Google's opaque identifiers. */
function buildToken(seed: string, length: number): string {
  const hash = createHash('shake256', { outputLength: length }).update(seed);
  return hash.digest('base64url').slice(0, length);
}

function buildAuthor(seed: string): object {
  return {
    displayName: `Marta ${buildToken(`${seed}/name`, 6)}`,
    uri: `https://maps.example.com/maps/contrib/${buildToken(`${seed}/profile`, 12)}`,
    photoUri: `https://images.example.com/a-/${buildToken(`${seed}/avatar`, 54)}=s100-p-k-no-mo`,
  };
}

function buildPhoto(placeId: string, photoIndex: number): object {
  const seed = `${placeId}/photos/${photoIndex}`;
  const imageKey = buildToken(`${seed}/key`, 28);
  return {
    name: `places/${placeId}/photos/${buildToken(seed, 430)}`,
    widthPx: 4032,
    heightPx: 3024,
    authorAttributions: [buildAuthor(seed)],
    flagContentUri: `https://maps.example.com/local/imagery/report/?image_key=!1e10!2s${imageKey}`,
    googleMapsUri: `https://maps.example.com/maps/place//data=!3m4!1e2!3m2!1s${imageKey}!2e10`,
  };
}

function buildReview(placeId: string, reviewIndex: number): object {
  const seed = `${placeId}/reviews/${reviewIndex}`;
  const reviewId = buildToken(seed, 68);
  const text = { text: REVIEW_TEXTS[reviewIndex], languageCode: 'en' };
  return {
    name: `places/${placeId}/reviews/${reviewId}`,
    relativePublishTimeDescription: '4 weeks ago',
    rating: 4,
    text,
    originalText: text,
    authorAttribution: buildAuthor(seed),
    publishTime: '2027-01-08T14:16:49.243262336Z',
    flagContentUri: `https://maps.example.com/local/review/rap/report?postId=${reviewId}`,
    googleMapsUri: `https://maps.example.com/maps/reviews/data=!4m6!14m5!1m4!2m3!1s${reviewId}`,
  };
}

function buildHours(days: string[]): object {
  return {
    openNow: true,
    periods: days.map((day) => buildGooglePeriod(`${day} 09:00`, `${day} 22:00`)),
    weekdayDescriptions: WEEKDAYS.map((weekday) => `${weekday}: 9:00\u202fAM – 10:00\u202fPM`),
    nextCloseTime: '2027-02-08T22:00:00Z',
  };
}

function buildFullSizePlace(placeId: string): object {
  return buildGooglePlace({
    id: placeId,
    displayName: { text: `Café ${buildToken(`${placeId}/name`, 10)}`, languageCode: 'pt' },
    primaryType: 'cafe',
    primaryTypeDisplayName: { text: 'Cafe', languageCode: 'en' },
    formattedAddress: `Rua ${buildToken(`${placeId}/street`, 12)} 12, 1100-053 Lisboa, Portugal`,
    businessStatus: 'OPERATIONAL',
    timeZone: { id: 'Europe/Lisbon' },
    googleMapsUri: `https://maps.example.com/?cid=${buildToken(`${placeId}/cid`, 11)}`,
    websiteUri: `https://example.com/${buildToken(`${placeId}/website`, 10)}`,
    nationalPhoneNumber: '21 000 0000',
    internationalPhoneNumber: '+351 21 000 0000',
    rating: 4.5,
    userRatingCount: 862,
    priceLevel: 'PRICE_LEVEL_MODERATE',
    regularOpeningHours: buildHours(WEEKDAYS.map((weekday) => weekday.slice(0, 3))),
    currentOpeningHours: buildHours(listDates('2027-02-08', '2027-02-14')),
    photos: Array.from({ length: PHOTO_COUNT }, (_, index) => buildPhoto(placeId, index)),
  });
}

/** Returns 20 places with 10 photos each. Different seeds give different places. */
export function buildFullSizePage(seed: string): object {
  return {
    places: Array.from({ length: PAGE_SIZE }, (_, index) =>
      buildFullSizePlace(buildToken(`${seed}/${index}`, 27)),
    ),
  };
}

/** Returns a place with 10 photos and 5 reviews. */
export function buildFullSizeDetails(placeId: string): object {
  return {
    ...buildFullSizePlace(placeId),
    reviews: Array.from({ length: REVIEW_COUNT }, (_, index) => buildReview(placeId, index)),
  };
}
