import type { Destination } from '@hereabouts/shared/contract';
import { SAMPLE_CITIES } from './sample-data';
import type { SampleCity, SampleDestination } from './sample-schemas';
import { matchesQuery } from './text-matching';

/** The first word must match a name; otherwise a city's name would also find its districts. */
function matchesDestination(
  destination: SampleDestination,
  city: SampleCity,
  query: string,
): boolean {
  const [firstWord, ...otherWords] = query.match(/[^\s,]+/g) ?? [];
  const names = [destination.name, ...destination.aliases];
  const addressTexts = [...names, destination.formattedAddress, ...city.countryAliases];
  return (
    firstWord !== undefined &&
    matchesQuery(names, firstWord) &&
    otherWords.every((word) => matchesQuery(addressTexts, word))
  );
}

export function searchDestinations(query: string): Destination[] {
  return SAMPLE_CITIES.flatMap((city) =>
    city.destinations
      .filter((destination) => matchesDestination(destination, city, query))
      .map(({ name, formattedAddress, location }) => ({
        name,
        formattedAddress,
        ...location,
        timezone: city.timezone,
      })),
  );
}
