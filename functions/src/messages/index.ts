import type {Area} from '../core/area';
import {noteLastMessage} from './noteLastMessage';

export const messages: Area = {followers: [noteLastMessage]};
