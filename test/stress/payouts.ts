import {gatherBatch} from '../../functions/src/payments/earnings/gatherPayouts';
import {markPayouts} from '../../functions/src/payments/earnings/markPayouts';
import {onPayday} from '../support/payouts';
import {any} from './picks';

export async function gather(context, pick) {
  for (const {failure} of await gatherBatch(context, `batch-${pick}`)) {
    if (failure) {
      throw failure;
    }
  }
}

export const PAYOUTS = {
  // A run lasts less than a share waits, so most batches look ahead.
  gatherPayouts: [
    2,
    ({world: {context}}, {picks: [pick, when]}) =>
      gather(when % 4 ? onPayday(context) : context, pick),
  ],
  markPayout: [
    2,
    async ({scene, world}, {picks: [pick], coin}) => {
      const transfer = any(await world.list('payouts'), pick);
      if (transfer) {
        await markPayouts.run(world.context, [
          transfer.batch,
          coin ? 'paid' : 'bounced',
          transfer.id,
        ]);
        await scene.saveAccount({id: transfer.therapistId});
      }
    },
  ],
};
