import {publishOffer, watchOffer} from '../services/intake/offers';
import {api, fromService} from './api';
import {live} from './live';

export const {useIntakeOfferQuery, usePublishOfferMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      intakeOffer: build.query(live(watchOffer)),
      publishOffer: build.mutation(fromService(publishOffer)),
    }),
  });
