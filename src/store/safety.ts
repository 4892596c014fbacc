import {dropSharedCopies, share} from '../services/safety/sharing';
import {api, fromService} from './api';

export const {useShareMutation, useDropSharedCopiesMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      share: build.mutation(fromService(share)),
      dropSharedCopies: build.mutation(fromService(dropSharedCopies)),
    }),
  });
