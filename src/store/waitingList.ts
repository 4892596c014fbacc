import {waitForHourCall} from '../../domain/scheduling/waitingList';
import {watchWaiting} from '../services/scheduling/waitingList';
import {live} from './live';
import {movingSlots, slotsApi} from './sessions';

export const {useWaitingQuery, useWaitForHourMutation} =
  slotsApi.injectEndpoints({
    endpoints: build => ({
      waiting: build.query(live(watchWaiting)),
      waitForHour: build.mutation(movingSlots(waitForHourCall)),
    }),
  });
