import {watchSessions, type SessionRange} from '../services/booking/sessions';
import {remembered} from '../services/sealing/remembered';
import type {Booking} from '../../domain/booking/booking';
import type {Services} from '../services/core/services';
import type {Watch} from '../services/core/watch';
import {api} from './api';
import {live} from './live';

/** The sessions of a role's first screen, which the phone keeps for a start with no connection. */
const watchHomeSessions =
  (services: Services, range: SessionRange): Watch<Booking[]> =>
  (onValue, onFailure) => {
    const {from = 0, to = Infinity} = range;
    return remembered(
      services,
      'sessions',
      watchSessions(services, range),
    )(
      // The phone's copy may be from an earlier day.
      sessions =>
        onValue(
          sessions.filter(({startAt}) => startAt >= from && startAt < to),
        ),
      onFailure,
    );
  };

export const {useHomeSessionsQuery} = api.injectEndpoints({
  endpoints: build => ({homeSessions: build.query(live(watchHomeSessions))}),
});
