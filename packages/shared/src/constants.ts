// These values live outside the contract so that the app can import them without bundling zod.

export const CATEGORIES = ['restaurant', 'hotel', 'bar', 'cafe'] as const;
export type Category = (typeof CATEGORIES)[number];

export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'hi', 'de', 'sw', 'ja', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'en';

export const ANALYTICS_EVENT_NAMES = [
  'app_opened',
  'search_submitted',
  'place_viewed',
  'place_saved',
  'trip_created',
  'invite_sent',
  'paywall_viewed',
  'purchase_completed',
] as const;
export type AnalyticsEventName = (typeof ANALYTICS_EVENT_NAMES)[number];

export const MAX_ANALYTICS_BATCH_SIZE = 100;
export const MAX_PHOTO_WIDTH_PX = 4800;
export const MAX_QUERY_LENGTH = 200;
export const MAX_RADIUS_M = 25_000;
