import type {Area} from '../core/area';
import {archivePatient, restorePatient} from '../patients/archive';
import {closeThread, reopenThread} from '../messages/closeThread';
import {linkPeople} from '../messages/linkPeople';

export const threads: Area = {
  endpoints: [archivePatient, restorePatient, closeThread, reopenThread],
  followers: [linkPeople],
};
