import { buildWebsiteUrl, getWebsiteHost } from './websiteUrls';

it.each([
  ['www.harbor-cafe.example/menu', 'https://www.harbor-cafe.example/menu'],
  ['harbor-cafe.example:8080', 'https://harbor-cafe.example:8080'],
  ['http://harbor-cafe.example', 'http://harbor-cafe.example'],
  [' HTTPS://harbor-cafe.example/Menu ', 'https://harbor-cafe.example/Menu'],
])('opens %s as %s', (website, expectedUrl) => {
  expect(buildWebsiteUrl(website)).toBe(expectedUrl);
});

it.each([
  'javascript:alert(1)',
  'ftp://harbor-cafe.example',
  'mailto:a@harbor-cafe.example',
  'tel:5550142',
  'ask at the bar',
  null,
])('returns no URL for %p', (website) => {
  expect(buildWebsiteUrl(website)).toBeNull();
});

it('returns the host without the www prefix', () => {
  expect(getWebsiteHost('https://www.harbor-cafe.example/menu?day=1')).toBe('harbor-cafe.example');
});
