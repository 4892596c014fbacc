import type {Area} from '../core/area';
import {archivePatient, restorePatient} from './archive';
import {closeThread, reopenThread} from './close';
import {linkPeople} from './linkPeople';

export const threads: Area = {
  endpoints: [archivePatient, restorePatient, closeThread, reopenThread],
  followers: [linkPeople],
};
