import type {Area} from '../core/area';
import {acceptInvitation, previewInvitation} from './patients/acceptInvitation';
import {archivePatient, restorePatient} from './patients/archive';
import {blockPatient, unblockPatient} from './patients/block';
import {createInvitation, withdrawInvitation} from './patients/issueInvitation';
import {addScale, listScales, removeScale} from './scales/commands';

export const record: Area = {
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
  commands: [addScale, listScales, removeScale],
};
