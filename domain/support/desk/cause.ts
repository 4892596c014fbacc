import type {Payment} from '../../payments/payment';

/** What has become of whatever made the server open a case, and whether that leaves staff anything to do. */
export const CAUSE_IS_GONE = {
  refundFailed: false,
  refundOnItsWay: true,
  refundArrived: true,
  disputeOpen: false,
  disputeLost: false,
  disputeWon: true,
  accountUnusable: false,
  accountSaved: true,
};

export type Cause = keyof typeof CAUSE_IS_GONE;

export function refundCauseOf({refund}: Payment): Cause {
  if (refund?.status === 'failed') {
    return 'refundFailed';
  }
  return refund?.status === 'succeeded' ? 'refundArrived' : 'refundOnItsWay';
}

export function disputeCauseOf({dispute}: Payment): Cause {
  if (!dispute) {
    return 'disputeWon';
  }
  return dispute === 'open' ? 'disputeOpen' : 'disputeLost';
}
