import type { Entitlement } from '../../../services/interfaces/Billing';
import { getActiveTier } from './getActiveTier';

const entitlement: Entitlement = {
  tier: 'monthly',
  expiresAt: '2027-03-01T00:00Z',
  willRenew: true,
  lastCheckedAt: '2027-02-01T00:00Z',
};

it.each([
  ['2027-03-07T23:59Z', 'monthly'],
  ['2027-03-08T00:00Z', 'free'],
])('holds a renewing subscription for 7 days past its expiry: %s is %s', (now, expectedTier) => {
  expect(getActiveTier(entitlement, new Date(now))).toBe(expectedTier);
});

it.each([
  ['2027-02-28T23:59Z', 'monthly'],
  ['2027-03-01T00:00Z', 'free'],
])('ends a cancelled subscription at its expiry: %s is %s', (now, expectedTier) => {
  expect(getActiveTier({ ...entitlement, willRenew: false }, new Date(now))).toBe(expectedTier);
});

it.each([
  ['2027-03-02T23:59Z', 'monthly'],
  ['2027-03-03T00:00Z', 'free'],
])(
  'holds a subscription without an expiry for 30 days after the last check: %s is %s',
  (now, expectedTier) => {
    expect(getActiveTier({ ...entitlement, expiresAt: null }, new Date(now))).toBe(expectedTier);
  },
);

it('holds a subscription that the store confirms after its expiry', () => {
  const now = '2027-03-15T00:00Z';

  expect(getActiveTier({ ...entitlement, lastCheckedAt: now }, new Date(now))).toBe('monthly');
});

it('returns free before the store has answered', () => {
  expect(getActiveTier(null, new Date())).toBe('free');
});
