import type {Area} from '../core/area';
import {linkPeople} from './linkPeople';

export const threads: Area = {followers: [linkPeople]};
