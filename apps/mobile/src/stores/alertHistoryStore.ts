import type { StoreDefinition } from './persistence/createPersistedStore';

export interface AlertHistoryState {
  recentAlerts: { placeId: string; alertedAt: string }[];
}

export const ALERT_HISTORY_STORE: StoreDefinition<AlertHistoryState> = {
  key: 'hereabouts.alertHistory',
  version: 1,
  initialState: { recentAlerts: [] },
};
