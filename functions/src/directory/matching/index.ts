import type {Area} from '../../core/area';
import {matchTherapists} from './matchTherapists';
import {reopenMatches} from './reopenMatches';

export const matching: Area = {endpoints: [matchTherapists, reopenMatches]};
