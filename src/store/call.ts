import {sayImHereCall} from '../../domain/call/imHere';
import {api, fromServer} from './api';

export const {useSayImHereMutation} = api.injectEndpoints({
  endpoints: build => ({sayImHere: build.mutation(fromServer(sayImHereCall))}),
});
