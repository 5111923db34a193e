const MAPS_ORIGIN = 'https://maps.example';

export function buildPlaceUrl(placeId: string): string {
  return `${MAPS_ORIGIN}/places/${placeId}`;
}

export function buildAuthorUrl(author: string): string {
  return `${MAPS_ORIGIN}/contributors/${encodeURIComponent(author)}`;
}
