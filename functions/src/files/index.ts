import type {Area} from '../core/area';
import {sweepFiles} from './sweepFiles';

export const files: Area = {jobs: [sweepFiles]};
