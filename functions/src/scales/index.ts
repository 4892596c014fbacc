import type {Area} from '../core/area';
import {addScale, listScales, removeScale} from './commands';

export const scales: Area = {commands: [addScale, listScales, removeScale]};
