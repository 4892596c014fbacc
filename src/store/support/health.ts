import {
  listWeeksCall,
  readHealthCall,
} from '../../../domain/support/health/calls';
import {api, fromServer} from '../api';

export const {useHealthQuery, useWeeksQuery} = api.injectEndpoints({
  endpoints: build => ({
    health: build.query(fromServer(readHealthCall)),
    weeks: build.query(fromServer(listWeeksCall)),
  }),
});
