import {watchSignature} from '../services/verification/signature';
import {api} from './api';
import {live} from './live';

export const {useSignatureQuery} = api.injectEndpoints({
  endpoints: build => ({signature: build.query(live(watchSignature))}),
});
