import {watchUnsignedSessions} from '../../services/record/unsignedSessions';
import {watchSignature} from '../../services/verification/signature';
import {api} from '../api';
import {live} from '../live';

export const {useSignatureQuery, useUnsignedSessionsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      signature: build.query(live(watchSignature)),
      unsignedSessions: build.query(live(watchUnsignedSessions)),
    }),
  });
