import { z } from 'zod';
import {
  ANALYTICS_EVENT_NAMES,
  CATEGORIES,
  DEFAULT_LANGUAGE,
  LANGUAGES,
  MAX_ANALYTICS_BATCH_SIZE,
  MAX_PHOTO_WIDTH_PX,
  MAX_QUERY_LENGTH,
  MAX_RADIUS_M,
} from '../constants';

// `z.coerce.number()` alone would read an empty parameter as 0.
const numericStringSchema = z.string().trim().min(1).transform(Number);
const languageSchema = z.enum(LANGUAGES).default(DEFAULT_LANGUAGE);
const queryTextSchema = z.string().trim().min(1).max(MAX_QUERY_LENGTH);

export const searchRequestSchema = z.object({
  lat: numericStringSchema.pipe(z.number().min(-90).max(90)),
  lng: numericStringSchema.pipe(z.number().min(-180).max(180)),
  radiusM: numericStringSchema.pipe(z.number().min(1).max(MAX_RADIUS_M)),
  category: z.enum(CATEGORIES).optional(),
  query: queryTextSchema.optional(),
  rankBy: z.enum(['distance', 'popularity']).optional(),
  language: languageSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

// Place IDs and photo references become path segments of a provider URL.
export const placeIdSchema = z.string().regex(/^[\w-]+$/);
const photoRefSchema = z.string().regex(/^places\/[\w-]+\/photos\/[\w-]+$/);

export const detailsRequestSchema = z.object({ language: languageSchema });
export type DetailsRequest = z.infer<typeof detailsRequestSchema>;

export const geocodeRequestSchema = z.object({ query: queryTextSchema, language: languageSchema });
export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;

export const photoRequestSchema = z.object({
  photoRef: photoRefSchema,
  widthPx: numericStringSchema.pipe(z.int().min(1).max(MAX_PHOTO_WIDTH_PX)),
});
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

export const analyticsRequestSchema = z.strictObject({
  events: z
    .array(z.strictObject({ name: z.enum(ANALYTICS_EVENT_NAMES) }))
    .min(1)
    .max(MAX_ANALYTICS_BATCH_SIZE),
});
export type AnalyticsRequest = z.infer<typeof analyticsRequestSchema>;
