import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it goes back to Nearby. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** With `tripId`, the screen measures distance as that trip does and offers Save to trip. */
export function openPlace(placeId: string, tripId?: string): void {
  router.navigate({ pathname: '/place/[placeId]', params: { placeId, tripId } });
}
