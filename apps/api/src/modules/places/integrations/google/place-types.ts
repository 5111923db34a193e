import { CATEGORIES, type Category } from '@hereabouts/shared/constants';

/** The Google place types that the Nearby Search of each category requests. */
export const SEARCH_TYPES: Record<Category, string[]> = {
  restaurant: ['restaurant'],
  hotel: [
    'hotel',
    'motel',
    'hostel',
    'inn',
    'resort_hotel',
    'extended_stay_hotel',
    'bed_and_breakfast',
    'guest_house',
    'japanese_inn',
    'budget_japanese_inn',
  ],
  bar: ['bar', 'pub', 'wine_bar'],
  cafe: ['cafe', 'coffee_shop', 'tea_house'],
};

// Listed in full, because a substring test would match `barber_shop` and `internet_cafe`.
const RELATED_TYPES: Record<Category, string[]> = {
  restaurant: [
    'steak_house',
    'diner',
    'bistro',
    'food_court',
    'bar_and_grill',
    'sandwich_shop',
    'meal_takeaway',
  ],
  hotel: ['lodging'],
  bar: [
    'cocktail_bar',
    'sports_bar',
    'lounge_bar',
    'irish_pub',
    'gastropub',
    'brewpub',
    'beer_garden',
  ],
  cafe: ['coffee_stand', 'cat_cafe', 'dog_cafe'],
};

export function findCategory(placeType: string): Category | undefined {
  if (placeType.endsWith('_restaurant')) {
    return 'restaurant';
  }
  return CATEGORIES.find(
    (category) =>
      SEARCH_TYPES[category].includes(placeType) || RELATED_TYPES[category].includes(placeType),
  );
}
