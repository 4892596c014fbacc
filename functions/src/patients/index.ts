import type {Area} from '../core/area';
import {acceptInvitation, previewInvitation} from './acceptInvitation';
import {createInvitation, withdrawInvitation} from './issueInvitation';

export const invitations: Area = {
  endpoints: [
    createInvitation,
    withdrawInvitation,
    previewInvitation,
    acceptInvitation,
  ],
};
