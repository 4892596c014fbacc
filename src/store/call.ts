import {requestAdmission} from '../services/call/room';
import {api, fromService} from './api';

export const {useAdmissionMutation} = api.injectEndpoints({
  endpoints: build => ({
    admission: build.mutation(fromService(requestAdmission)),
  }),
});
