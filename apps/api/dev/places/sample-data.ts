import categoryReviews from './data/category-reviews.json';
import lisbon from './data/cities/lisbon.json';
import london from './data/cities/london.json';
import nairobi from './data/cities/nairobi.json';
import newYork from './data/cities/new-york.json';
import paris from './data/cities/paris.json';
import tokyo from './data/cities/tokyo.json';
import placeKinds from './data/place-kinds.json';
import {
  categoryReviewsSchema,
  type PlaceKind,
  placeKindsSchema,
  type PlaceRecord,
  type SampleCity,
  sampleCitySchema,
} from './sample-schemas';

/** The indexes are offsets into shared pools, so that neighbours differ in reviews and photos. */
export interface SamplePlace extends Omit<PlaceRecord, 'kind'> {
  kind: PlaceKind;
  city: SampleCity;
  indexInCity: number;
  /** Among the city's places with the same primary category. */
  indexInCategory: number;
  /** Among the city's places of the same kind. */
  indexInKind: number;
}

const PLACE_KINDS = placeKindsSchema.parse(placeKinds);

function getKind(record: PlaceRecord): PlaceKind {
  const kind = PLACE_KINDS[record.kind];
  if (!kind) {
    throw new Error(`kind must be a key of place-kinds.json, received "${record.kind}"`);
  }
  return kind;
}

function listCityPlaces(city: SampleCity): SamplePlace[] {
  return city.places.map((record, indexInCity) => {
    const kind = getKind(record);
    const [category] = kind.categories;
    const precedingKinds = city.places.slice(0, indexInCity).map(getKind);
    return {
      ...record,
      kind,
      city,
      indexInCity,
      indexInCategory: precedingKinds.filter(({ categories }) => categories[0] === category).length,
      indexInKind: precedingKinds.filter((precedingKind) => precedingKind === kind).length,
    };
  });
}

export const CATEGORY_REVIEWS = categoryReviewsSchema.parse(categoryReviews);
export const SAMPLE_CITIES = sampleCitySchema
  .array()
  .parse([lisbon, paris, london, newYork, tokyo, nairobi]);
export const SAMPLE_PLACES = SAMPLE_CITIES.flatMap(listCityPlaces);

export function findSamplePlace(placeId: string): SamplePlace | undefined {
  return SAMPLE_PLACES.find(({ id }) => id === placeId);
}
