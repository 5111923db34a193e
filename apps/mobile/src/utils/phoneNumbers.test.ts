import { buildPhoneUrl, normalizePhoneNumber } from './phoneNumbers';

it.each([
  ['(202) 555.0142', '2025550142'],
  [' +1 202–555–0142 ', '+12025550142'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['030/23125 042', '03023125042'],
  ['０３ー５５５５ー０１４２', '0355550142'],
  ['+९१ ५५५५५ ०१४२०', '+915555501420'],
  ['\u202a+1 202 555 0142\u202c', '+12025550142'],
])('normalizes %s to %s', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text)).toBe(expectedNumber);
});

it.each([
  ['020 7946 0123', 'tel:02079460123'],
  ['+44 20 7946 0123', 'tel:+442079460123'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it.each(['+1 202-555-0142, +1 202-555-0177', '555-0142 / 555-0177'])(
  'does not concatenate the two numbers in %s',
  (phone) => {
    expect(buildPhoneUrl(phone)).toBeNull();
  },
);

it.each(['Tu-Sa 10:00-18:00', '12', '', null])('returns no URL for %p', (phone) => {
  expect(buildPhoneUrl(phone)).toBeNull();
});
