import { buildDailyPeriods, buildPeriod, buildPlace } from '@hereabouts/shared/test/factories';
import type { Page } from '@playwright/test';

export type UserProfile = 'firstLaunch' | 'empty' | 'free' | 'premium';

const CREATED_AT = '2027-01-01T12:00:00.000Z';
const SUBSCRIPTION = { tier: 'yearly', expiresAt: '2099-01-01T12:00:00.000Z', willRenew: true };

// These IDs belong to the dev API's sample places.
const gasthaus = buildPlace({
  id: 'lisbon-gasthaus-muehlenbruecke',
  name: 'Gasthaus zur alten Mühlenbrücke',
  categories: ['restaurant'],
  regularPeriods: buildDailyPeriods('17:30', '23:00'),
});
const cafe = buildPlace({
  id: 'lisbon-cafe-amendoa',
  lat: 38.7117,
  regularPeriods: buildDailyPeriods('07:00', '22:00'),
});
const ramen = buildPlace({
  id: 'tokyo-menya-aozora',
  name: 'Menya Aozora',
  regularPeriods: [buildPeriod('Tue 11:00', 'Tue 22:00')],
});
const coffeeHouse = buildPlace({ id: 'tokyo-aozora-coffee', name: '青空珈琲本店' });
const sushi = buildPlace({ id: 'tokyo-sushi-kogetsu', name: 'Sushi Kogetsu' });

const USER_DATA = {
  savedPlaces: [gasthaus, cafe].map((place) => ({
    id: place.id,
    placeId: place.id,
    place,
    savedAt: CREATED_AT,
    alertEnabled: false,
    deletedAt: null,
  })),
  collections: [
    { id: 'weekend', name: 'Weekend', createdAt: CREATED_AT, placeIds: [gasthaus.id, cafe.id] },
  ],
  recentQueries: [{ text: 'pizza', at: CREATED_AT }],
  trips: [
    { id: 'tokyo', startDate: '2032-04-05', endDate: '2032-04-08' },
    { id: 'tokyo-2021', startDate: '2021-04-05', endDate: '2021-04-08' },
  ].map((trip) => ({
    ...trip,
    destinationName: 'Tokyo',
    lat: 35.6812,
    lng: 139.7671,
    timezone: 'Asia/Tokyo',
    savedPlaceIds: [ramen.id, coffeeHouse.id, sushi.id],
    placesById: { [ramen.id]: ramen, [coffeeHouse.id]: coffeeHouse, [sushi.id]: sushi },
    visits: [ramen, coffeeHouse].map(({ id }) => ({ placeId: id, date: trip.startDate })),
    coverPhotoRef: null,
  })),
  invites: ['draft', 'sent', 'cancelled'].map((status) => ({
    id: status,
    status,
    placeId: gasthaus.id,
    place: gasthaus,
    startsAt: '2032-04-05T15:00:00.000Z',
    note: 'Table by the window',
    recipients: [{ name: 'Test Recipient', phone: '+12025550142', email: null }],
    recipientText: '',
    createdAt: CREATED_AT,
  })),
};

function buildStoredValues(profile: UserProfile): Record<string, unknown> {
  const values: Record<string, unknown> = {
    'hereabouts.settings': {
      version: 1,
      state: { hasCompletedOnboarding: profile !== 'firstLaunch' },
    },
  };
  if (profile === 'free' || profile === 'premium') {
    for (const [name, records] of Object.entries(USER_DATA)) {
      values[`hereabouts.${name}`] = { version: 1, state: { [name]: records } };
    }
  }
  if (profile === 'premium') {
    values['dev.subscription'] = SUBSCRIPTION;
    values['hereabouts.entitlement'] = {
      version: 1,
      state: { entitlement: { ...SUBSCRIPTION, lastCheckedAt: CREATED_AT } },
    };
  }
  return values;
}

/** Applies to the first page load only, so that a reload shows what the app has stored. */
export async function seedStorage(page: Page, profile: UserProfile): Promise<void> {
  await page.addInitScript((values) => {
    if (localStorage.length === 0) {
      Object.entries(values).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      );
    }
  }, buildStoredValues(profile));
}
