import type {Area} from '../core/area';
import {acceptInvitation, previewInvitation} from './accept';
import {createInvitation, withdrawInvitation} from './issue';

export const invitations: Area = {
  endpoints: [
    createInvitation,
    withdrawInvitation,
    previewInvitation,
    acceptInvitation,
  ],
};
