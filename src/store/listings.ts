import {watchListing} from '../services/listings';
import {api} from './api';
import {live} from './live';

export const {useListingQuery} = api.injectEndpoints({
  endpoints: build => ({listing: build.query(live(watchListing))}),
});
