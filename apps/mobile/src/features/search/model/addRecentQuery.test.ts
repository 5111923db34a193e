import type { RecentQuery } from '../../../stores/recentQueriesStore';
import { addRecentQuery } from './addRecentQuery';

function buildQuery(text: string): RecentQuery {
  return { text, at: '2027-02-08T12:00:00.000Z' };
}

it('replaces a query that differs only in case or accents', () => {
  const recentQueries = addRecentQuery(['pizza', 'CAFE'].map(buildQuery), buildQuery('café'));

  expect(recentQueries.map(({ text }) => text)).toEqual(['café', 'pizza']);
});

it('drops the oldest query above 20', () => {
  const oldQueries = Array.from({ length: 20 }, (_, index) => buildQuery(String(index)));

  const recentQueries = addRecentQuery(oldQueries, buildQuery('new'));

  expect(recentQueries).toEqual([buildQuery('new'), ...oldQueries.slice(0, 19)]);
});
