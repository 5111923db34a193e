import { z } from 'zod';
import { destinationSchema, placeSchema, reviewSchema } from './place';

export const searchResponseSchema = z.object({ places: z.array(placeSchema) });
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const detailsResponseSchema = z.object({
  place: placeSchema,
  reviews: z.array(reviewSchema),
});
export type DetailsResponse = z.infer<typeof detailsResponseSchema>;

export const geocodeResponseSchema = z.object({ destinations: z.array(destinationSchema) });
export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
