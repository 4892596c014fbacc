import {assistantReplyCall} from '../../domain/assistant/chat';
import {api, fromServer} from './api';

export const {useAssistantReplyMutation} = api.injectEndpoints({
  endpoints: build => ({
    assistantReply: build.mutation(fromServer(assistantReplyCall)),
  }),
});
