import type { Place } from '@hereabouts/shared/contract';
import {
  buildGooglePeriod,
  buildGooglePlace,
} from '../../../../../../test/support/google-fixtures';
import { googlePlaceSchema } from '../google-schemas';
import { mapPlace } from './place.mapper';

function mapFixture(overrides: object, requestedAt = new Date('2027-02-08T12:00:00Z')): Place {
  return mapPlace(googlePlaceSchema.parse(buildGooglePlace(overrides)), requestedAt);
}

describe('mapPlace', () => {
  it.each([
    [{ types: ['sushi_restaurant', 'restaurant'] }, ['restaurant']],
    [
      { types: ['restaurant', 'cafe', 'wine_bar'], primaryType: 'wine_bar' },
      ['bar', 'restaurant', 'cafe'],
    ],
    [{ types: ['lodging'], primaryType: 'food' }, ['hotel']],
    [{ types: ['barber_shop', 'snack_bar', 'internet_cafe'] }, []],
  ])('classifies %j as %j', (overrides, expectedCategories) => {
    expect(mapFixture(overrides).categories).toEqual(expectedCategories);
  });

  it.each([
    ['OPERATIONAL', 'operational'],
    ['CLOSED_TEMPORARILY', 'temporarilyClosed'],
    ['FUTURE_OPENING', 'temporarilyClosed'],
    ['CLOSED_PERMANENTLY', 'permanentlyClosed'],
    ['UNKNOWN_VALUE', 'operational'],
  ])('maps the business status %s to %s', (businessStatus, expectedStatus) => {
    expect(mapFixture({ businessStatus }).businessStatus).toBe(expectedStatus);
  });

  it.each([
    ['PRICE_LEVEL_FREE', 0],
    ['PRICE_LEVEL_VERY_EXPENSIVE', 4],
    ['PRICE_LEVEL_UNSPECIFIED', null],
  ])('maps %s to %s', (priceLevel, expectedPriceLevel) => {
    expect(mapFixture({ priceLevel }).priceLevel).toBe(expectedPriceLevel);
  });

  it.each([
    [{ id: 'Atlantic/Azores' }, 'Atlantic/Azores'],
    [{ id: 'Unknown/Zone' }, 'Europe/Lisbon'],
    [undefined, 'Europe/Lisbon'],
  ])('resolves the time zone %j of a place in Lisbon to %s', (timeZone, expectedTimezone) => {
    expect(mapFixture({ timeZone }).timezone).toBe(expectedTimezone);
  });

  it('reads an omitted coordinate as zero', () => {
    expect(mapFixture({ location: { latitude: 51.48 } })).toMatchObject({ lat: 51.48, lng: 0 });
  });

  it('falls back to the national phone number', () => {
    expect(mapFixture({ nationalPhoneNumber: '21 000 0000' }).phone).toBe('21 000 0000');
  });

  it("starts current periods on the request date in the place's zone", () => {
    const periods = [buildGooglePeriod('2027-02-10 09:00', '2027-02-10 17:00')];

    const place = mapFixture(
      { timeZone: { id: 'Asia/Tokyo' }, currentOpeningHours: { periods } },
      new Date('2027-02-08T20:00:00Z'),
    );

    expect(place.currentPeriods?.startDate).toBe('2027-02-09');
  });
});
