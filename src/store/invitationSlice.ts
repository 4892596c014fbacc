import {createSlice, type Dispatch, type PayloadAction} from '@reduxjs/toolkit';
import {isInvitationLink} from '../../domain/record/patients/invitationCode';
import {
  keepInvitation,
  readKeptInvitation,
} from '../services/record/patients/invitations';
import type {Services} from '../services/core/services';

/** The invitation that was opened or typed on this phone, until its screen is left. */
interface Waiting {
  link: string | null;
}

export const invitationSlice = createSlice({
  name: 'invitation',
  initialState: {link: null} as Waiting,
  reducers: {
    invitationArrived: (_, {payload}: PayloadAction<string>) => ({
      link: payload,
    }),
    invitationLeft: (waiting, {payload}: PayloadAction<string>) =>
      waiting.link === payload ? {link: null} : waiting,
  },
});

export const {invitationArrived, invitationLeft} = invitationSlice.actions;

interface InvitationStore {
  dispatch: Dispatch;
  getState(): {invitation: Waiting};
  subscribe(listener: () => void): unknown;
}

/** Takes invitations from links, and keeps the waiting one through a restart. */
export async function connectInvitation(
  services: Services,
  store: InvitationStore,
): Promise<void> {
  let stored = store.getState().invitation;
  store.subscribe(() => {
    const {invitation} = store.getState();
    if (invitation !== stored) {
      stored = invitation;
      keepInvitation(services, invitation.link).catch(services.reportCrash);
    }
  });
  services.links.watch(link => {
    if (isInvitationLink(link)) {
      store.dispatch(invitationArrived(link));
    }
  });
  const kept = await readKeptInvitation(services);
  if (kept && !stored.link) {
    store.dispatch(invitationArrived(kept));
  }
}
