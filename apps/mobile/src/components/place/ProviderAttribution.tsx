import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { Text as SystemText, View } from 'react-native';
import { ExternalLink } from '../ui/ExternalLink';

// Google's attribution policy fixes this text, untranslated, and its weight and colour.
const PROVIDER_NAME = 'Google Maps';

export function ProviderAttribution({ places }: { places: Place[] }): ReactNode {
  if (places.length === 0) {
    return null;
  }
  const urlsByName = new Map(
    places.flatMap((place) => place.attributions).map(({ name, url }) => [name, url]),
  );
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-3 pt-3">
      <SystemText className="text-label text-attribution">{PROVIDER_NAME}</SystemText>
      {Array.from(urlsByName, ([name, url]) => (
        <ExternalLink key={name} label={name} url={url} color="textMuted" />
      ))}
    </View>
  );
}
