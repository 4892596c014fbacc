import type {Area} from '../core/area';
import {assistantReply} from './assistantReply';

export const assistant: Area = {endpoints: [assistantReply]};
