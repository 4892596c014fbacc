import type {Area} from '../core/area';
import {announceSummary} from './announceSummary';

export const sharing: Area = {followers: [announceSummary]};
