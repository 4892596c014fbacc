import {
  redeemSignInCodeCall,
  sendSignInCodeCall,
} from '../../domain/account/signInCode';
import {
  readSignInProvider,
  signInWithGoogle,
  signInWithToken,
} from '../services/account/signIn';
import {api, fromServer, fromService} from './api';

export const {
  useSignInWithGoogleMutation,
  useSendSignInCodeMutation,
  useRedeemSignInCodeMutation,
  useSignInWithTokenMutation,
  useSignInProviderQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    signInWithGoogle: build.mutation(fromService(signInWithGoogle)),
    sendSignInCode: build.mutation(fromServer(sendSignInCodeCall)),
    redeemSignInCode: build.mutation(fromServer(redeemSignInCodeCall)),
    signInWithToken: build.mutation(fromService(signInWithToken)),
    signInProvider: build.query(fromService(readSignInProvider)),
  }),
});
