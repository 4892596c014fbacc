import {
  acknowledgeKey,
  pinKey,
  readPinnedKey,
  watchAcknowledgement,
} from '../services/sealing/knownKeys';
import {api, fromService} from './api';
import {live} from './live';

export const {
  usePinnedKeyQuery,
  usePinKeyMutation,
  useAcknowledgementQuery,
  useAcknowledgeKeyMutation,
} = api.enhanceEndpoints({addTagTypes: ['PinnedKey']}).injectEndpoints({
  endpoints: build => ({
    pinnedKey: build.query({
      ...fromService(readPinnedKey),
      providesTags: ['PinnedKey'],
    }),
    pinKey: build.mutation({
      ...fromService(pinKey),
      invalidatesTags: ['PinnedKey'],
    }),
    acknowledgement: build.query(live(watchAcknowledgement)),
    acknowledgeKey: build.mutation({
      ...fromService(acknowledgeKey),
      invalidatesTags: ['PinnedKey'],
    }),
  }),
});
