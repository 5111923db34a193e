// The provider returns one page, so ranking by distance gives the same places at any wider radius.
const MAX_DISTANCE_RANKING_RADIUS_M = 1000;

export function getDefaultRankBy(radiusM: number): 'distance' | 'popularity' {
  return radiusM <= MAX_DISTANCE_RANKING_RADIUS_M ? 'distance' : 'popularity';
}
