import type { RecentQuery } from '../../../stores/recentQueriesStore';

const MAX_RECENT_QUERY_COUNT = 20;

function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A repeated query moves to the front instead of appearing twice. */
export function addRecentQuery(recentQueries: RecentQuery[], query: RecentQuery): RecentQuery[] {
  const foldedText = foldCaseAndAccents(query.text);
  const otherQueries = recentQueries.filter(({ text }) => foldCaseAndAccents(text) !== foldedText);
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
