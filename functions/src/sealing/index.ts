import type {Area} from '../core/area';
import {sweepFiles} from './sweepFiles';

export const sealing: Area = {jobs: [sweepFiles]};
