import type {Area} from '../core/area';
import {acceptInvitation, previewInvitation} from './acceptInvitation';
import {archivePatient, restorePatient} from './archive';
import {blockPatient, unblockPatient} from './block';
import {createInvitation, withdrawInvitation} from './issueInvitation';

export const patients: Area = {
  endpoints: [
    createInvitation,
    withdrawInvitation,
    previewInvitation,
    acceptInvitation,
    archivePatient,
    restorePatient,
    blockPatient,
    unblockPatient,
  ],
};
