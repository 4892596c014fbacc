import {share} from '../services/safety/sharing';
import {api, fromService} from './api';

export const {useShareMutation} = api.injectEndpoints({
  endpoints: build => ({
    share: build.mutation(fromService(share)),
  }),
});
