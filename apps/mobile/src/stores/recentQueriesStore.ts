import type { StoreDefinition } from './persistence/createPersistedStore';

export interface RecentQuery {
  text: string;
  at: string;
}

export interface RecentQueriesState {
  /** Newest first. */
  recentQueries: RecentQuery[];
}

export const RECENT_QUERIES_STORE: StoreDefinition<RecentQueriesState> = {
  key: 'hereabouts.recentQueries',
  version: 1,
  initialState: { recentQueries: [] },
};
