import type { Place } from '@hereabouts/shared/contract';
import { buildPlace } from './factories';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Launches the app on the details of one place. */
export function renderPlace(
  overrides: Partial<Place>,
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const place = buildPlace(overrides);
  return renderApp({ url: `/place/${place.id}`, places: [place], ...options });
}
