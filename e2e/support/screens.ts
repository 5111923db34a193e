import { expect, type Page } from '@playwright/test';
import type englishStrings from '../../apps/mobile/src/i18n/locales/en.json';
import { seedStorage, type UserProfile } from './seedStorage';

type Strings = Pick<
  typeof englishStrings,
  'viewMode' | 'collections' | 'alerts' | 'plan' | 'settings'
> & {
  trips: Pick<typeof englishStrings.trips, 'tabs' | 'options' | 'delete' | 'create'>;
};

interface Screen {
  name: string;
  url: string;
  /** The default is `free`. */
  profile?: UserProfile;
  /** The accessible names of the controls to press, in order, after the URL has loaded. */
  getControlNames?: (strings: Strings) => string[];
}

const PLACE_URL = '/place/lisbon-gasthaus-muehlenbruecke';

export const SCREENS: Screen[] = [
  { name: 'onboarding', url: '/', profile: 'firstLaunch' },
  { name: 'nearby', url: '/' },
  { name: 'nearby map', url: '/', getControlNames: ({ viewMode }) => [viewMode.map] },
  { name: 'search', url: '/search' },
  { name: 'search results', url: '/search', getControlNames: () => ['pizza'] },
  { name: 'set location', url: '/set-location' },
  { name: 'place details', url: PLACE_URL },
  { name: 'place without data', url: '/place/lisbon-quiosque-do-limoeiro' },
  { name: 'unlisted place', url: '/place/unknown' },
  { name: 'gallery', url: '/place/lisbon-forno-da-se/gallery' },
  {
    name: 'alert disclosure',
    url: PLACE_URL,
    getControlNames: ({ alerts }) => [alerts.placeSwitch],
  },
  {
    name: 'add to collection',
    url: PLACE_URL,
    profile: 'premium',
    getControlNames: ({ collections }) => [collections.addPlace],
  },
  { name: 'empty saved', url: '/saved', profile: 'empty' },
  { name: 'saved', url: '/saved' },
  { name: 'collection', url: '/collection/weekend' },
  { name: 'new collection', url: '/collection/new' },
  { name: 'rename collection', url: '/collection/weekend/rename' },
  { name: 'empty trips', url: '/trips', profile: 'empty' },
  { name: 'trips', url: '/trips' },
  { name: 'new trip', url: '/trip/new', getControlNames: ({ trips }) => [trips.create] },
  { name: 'trip dates', url: '/trip/tokyo/dates' },
  { name: 'trip suggestions', url: '/trip/tokyo' },
  {
    name: 'trip recommendations',
    url: '/trip/tokyo',
    profile: 'premium',
    getControlNames: ({ trips }) => [trips.tabs.recommendations],
  },
  { name: 'trip plan', url: '/trip/tokyo', getControlNames: ({ trips }) => [trips.tabs.plan] },
  {
    name: 'choose days',
    url: '/trip/tokyo',
    getControlNames: ({ trips, plan }) => [trips.tabs.plan, plan.chooseDays],
  },
  { name: 'trip menu', url: '/trip/tokyo', getControlNames: ({ trips }) => [trips.options] },
  {
    name: 'trip deletion',
    url: '/trip/tokyo',
    getControlNames: ({ trips }) => [trips.options, trips.delete],
  },
  { name: 'empty invites', url: '/invites', profile: 'empty' },
  { name: 'invites', url: '/invites' },
  { name: 'new invite', url: `${PLACE_URL}/invite` },
  { name: 'draft invite', url: '/invite/draft' },
  { name: 'sent invite', url: '/invite/sent' },
  { name: 'settings', url: '/settings' },
  { name: 'language', url: '/settings', getControlNames: ({ settings }) => [settings.language] },
  { name: 'paywall', url: '/paywall?feature=unlimitedSaves' },
  { name: 'unknown route', url: '/unknown' },
];

async function waitForContent(page: Page): Promise<void> {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function openScreen(page: Page, screen: Screen, strings: Strings): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await seedStorage(page, screen.profile ?? 'free');
  await page.goto(screen.url);
  await waitForContent(page);
  for (const name of screen.getControlNames?.(strings) ?? []) {
    await page.locator(`[aria-label^="${name}"]`).first().click();
    await waitForContent(page);
  }
  // A list or a sheet positions itself a few frames after it has measured its content.
  await page.waitForTimeout(500);
}
