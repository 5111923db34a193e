import type { Entitlement } from '../services/interfaces/Billing';
import type { StoreDefinition } from './persistence/createPersistedStore';

export interface EntitlementState {
  /** The app store's last answer. Null until it first answers. */
  entitlement: Entitlement | null;
}

export const ENTITLEMENT_STORE: StoreDefinition<EntitlementState> = {
  key: 'hereabouts.entitlement',
  version: 1,
  initialState: { entitlement: null },
};
