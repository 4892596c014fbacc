import {readMarketCall} from '../../domain/core/market';
import {HOUR, SECOND} from '../../domain/core/time';
import {api, fromServer} from './api';

export const {useMarketQuery} = api.injectEndpoints({
  endpoints: build => ({
    market: build.query({
      ...fromServer(readMarketCall),
      keepUnusedDataFor: HOUR / SECOND,
    }),
  }),
});
