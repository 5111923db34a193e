import { mapUrl } from './url.mapper';

describe('mapUrl', () => {
  it.each([
    ['https://example.com/a', 'https://example.com/a'],
    ['http://example.com/a', 'http://example.com/a'],
    ['//example.com/a', 'https://example.com/a'],
    ['javascript:alert(1)', null],
    ['intent://example.com', null],
    ['/relative', null],
    [undefined, null],
  ])('maps %s to %s', (uri, expectedUrl) => {
    expect(mapUrl(uri)).toBe(expectedUrl);
  });
});
