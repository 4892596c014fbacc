import type {Area} from '../core/area';
import {announceSummary} from './announceSummary';

export const safety: Area = {triggers: [announceSummary]};
