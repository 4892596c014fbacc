import {
  publishIntakeOffer,
  watchIntakeOffer,
} from '../../services/record/intake/offers';
import {api, fromService} from '../api';
import {live} from '../live';

export const {useIntakeOfferQuery, usePublishIntakeOfferMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      intakeOffer: build.query(live(watchIntakeOffer)),
      publishIntakeOffer: build.mutation(fromService(publishIntakeOffer)),
    }),
  });
