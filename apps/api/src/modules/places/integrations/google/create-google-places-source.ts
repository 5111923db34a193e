import type { Logger } from 'pino';
import type { z } from 'zod';
import type { environmentSchema } from '../../../../common/config/environment';
import { GooglePlacesSource } from './google-places-source';

type GoogleEnvironment = Omit<z.infer<typeof environmentSchema>, 'DATABASE_URL'>;

export function createGooglePlacesSource(
  environment: GoogleEnvironment,
  logger: Logger,
): GooglePlacesSource {
  return new GooglePlacesSource({
    apiKey: environment.GOOGLE_MAPS_API_KEY,
    placesBaseUrl: environment.GOOGLE_PLACES_BASE_URL,
    geocodingBaseUrl: environment.GOOGLE_GEOCODING_BASE_URL,
    dailyRequestLimit: environment.GOOGLE_DAILY_REQUEST_LIMIT,
    logger,
  });
}
