import type {Area} from '../core/area';
import {countActivity} from './activity';
import {closeThread, reopenThread} from './closeThread';
import {updateLastMessage} from './lastMessage';
import {updateSessionSummary} from './sessionSummary';

export const messages: Area = {
  endpoints: [closeThread, reopenThread],
  triggers: [updateSessionSummary, updateLastMessage, ...countActivity],
};
