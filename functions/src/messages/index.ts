import type {Area} from '../core/area';
import {closeThread, reopenThread} from './closeThread';
import {noteLastMessage} from './lastMessage';
import {linkPeople} from './sessionSummary';

export const messages: Area = {
  endpoints: [closeThread, reopenThread],
  followers: [linkPeople, noteLastMessage],
};
