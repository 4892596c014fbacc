import {Router, urlencoded} from 'express';
import {GOOGLE_CLIENT} from '../../settings';
import {revokeAccess, type CalendarState} from './state';

/** Google's token and revocation endpoints. */
export const oauthRoutes = (state: CalendarState): Router =>
  Router()
    .post('/token', urlencoded(), ({body}, response) => {
      if (
        body.client_id !== GOOGLE_CLIENT.id ||
        body.client_secret !== GOOGLE_CLIENT.secret
      ) {
        return response.status(401).json({error: 'invalid_client'});
      }
      const redeeming = body.grant_type === 'authorization_code';
      const grant = state.grants.find(({code, refreshToken}) =>
        redeeming ? code === body.code : refreshToken === body.refresh_token,
      );
      if (!grant) {
        return response.status(400).json({error: 'invalid_grant'});
      }
      grant.code = null;
      return response.json({
        token_type: 'Bearer',
        access_token: grant.accessToken,
        expires_in: 3599,
        scope: grant.scopes.join(' '),
        refresh_token: redeeming ? grant.refreshToken : undefined,
      });
    })
    .post('/revoke', ({query}, response) => {
      const grant = state.grants.find(
        ({refreshToken}) => refreshToken === query.token,
      );
      if (!grant) {
        return response.status(400).json({error: 'invalid_token'});
      }
      revokeAccess(state, grant.email);
      return response.json({});
    });
