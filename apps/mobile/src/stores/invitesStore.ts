import type { StoreApi } from 'zustand';
import type { Contact } from '../services/interfaces/ContactsService';
import type { StoreDefinition } from './persistence/createPersistedStore';
import type { PlaceSummary } from './placeSummary';

export type InviteStatus = 'draft' | 'sent' | 'cancelled';

export interface Invite {
  id: string;
  placeId: string;
  place: PlaceSummary;
  startsAt: string;
  note: string;
  recipients: Contact[];
  /** What a draft's recipient field holds that has not been added to `recipients`. */
  recipientText: string;
  status: InviteStatus;
  createdAt: string;
}

export interface InvitesState {
  /** Most recently changed first. */
  invites: Invite[];
}

export const INVITES_STORE: StoreDefinition<InvitesState> = {
  key: 'hereabouts.invites',
  version: 1,
  initialState: { invites: [] },
};

export function upsertInvite(store: StoreApi<InvitesState>, invite: Invite): void {
  store.setState(({ invites }) => ({
    invites: [invite, ...invites.filter(({ id }) => id !== invite.id)],
  }));
}

export function deleteInvite(store: StoreApi<InvitesState>, inviteId: string): void {
  store.setState(({ invites }) => ({ invites: invites.filter(({ id }) => id !== inviteId) }));
}
