import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../services/ServicesContext';

const WIDTH_STEP_PX = 400;
const MAX_WIDTH_PX = 1600;

/**
 * Rows, the carousel and the gallery all span the window. Giving them one width lets the image
 * cache serve a photo to all three after a single billed request.
 */
export function useBuildPhotoUrl(): (photoRef: string) => string {
  const { placesApi } = useServices();
  const { width, scale } = useWindowDimensions();
  const widthPx = Math.min(
    Math.ceil((width * scale) / WIDTH_STEP_PX) * WIDTH_STEP_PX,
    MAX_WIDTH_PX,
  );
  return useCallback(
    (photoRef) => placesApi.buildPhotoUrl(photoRef, widthPx),
    [placesApi, widthPx],
  );
}
