import { MAX_QUERY_LENGTH } from '@hereabouts/shared/constants';
import { normalizeWhitespace } from './text';

export function isQueryTooLong(text: string): boolean {
  return normalizeWhitespace(text).length > MAX_QUERY_LENGTH;
}

/** Returns the query to send, or null when the API would refuse `text`. */
export function parseSearchQuery(text: string): string | null {
  const query = normalizeWhitespace(text);
  return query === '' || isQueryTooLong(query) ? null : query;
}
