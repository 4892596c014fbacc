import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isFree} from '../../../../domain/booking/booking';
import type {RefusalCode} from '../../../../domain/refusal';
import {refusalCodeOf} from '../../../services/core/backend';
import {
  isResultUnknown,
  type OwnHold,
} from '../../../services/booking/checkout';
import {
  useBookingQuery,
  useConfirmBookingMutation,
  useEnterCardMutation,
  useForgetPaymentAttemptMutation,
  useHoldSlotMutation,
  useLeavePaymentAttemptMutation,
  useReleaseHoldMutation,
} from '../../../store/booking';
import {useListingQuery} from '../../../store/directory';
import {usePendingPaymentsQuery} from '../../../store/payments';
import type {Routes} from '../../../types/routes';
import {useFormat} from '../../../hooks/useFormat';
import {useCardChoice} from './useCardChoice';
import {usePolling} from './usePolling';
import {serverNow} from '../../../services/core/clock';

/** What the patient can do next. While `confirming`, nobody knows yet whether they have paid. */
type Step =
  | 'hold'
  | 'pay'
  | 'confirming'
  | 'confirmed'
  | 'holdAgain'
  | 'otherCard'
  | 'otherHour'
  | 'otherTherapist'
  | 'leave';

interface State {
  step: Step;
  refusal?: RefusalCode;
}

const STEP_AFTER: Partial<Record<RefusalCode, Step>> = {
  holdExpired: 'holdAgain',
  consentMissing: 'hold',
  cardDeclined: 'otherCard',
  slotTaken: 'otherHour',
  tooSoon: 'otherHour',
  paymentRefunded: 'otherHour',
  planHourGone: 'otherHour',
  planHourPaid: 'otherHour',
  planHourTooFar: 'otherHour',
  ownSessionOverlaps: 'otherHour',
  therapistUnavailable: 'otherTherapist',
  tooManyHoldsOfSlot: 'otherHour',
  patientCountryNotServed: 'leave',
  licenseCountryNotServed: 'leave',
  currencyNotServed: 'leave',
  blockedByTherapist: 'leave',
  firstMeetingNotOffered: 'leave',
  firstMeetingUsed: 'leave',
  notTakingNewPatients: 'leave',
  tooManyFirstMeetings: 'leave',
  tooManyHolds: 'leave',
  tooManySessions: 'leave',
  tooManyCancellations: 'leave',
};

/** The server releases such a hold, which would read as if its time had run out. */
const THERAPIST_GONE: State = {
  step: 'otherTherapist',
  refusal: 'therapistUnavailable',
};

const mayHaveCharged = ({step, refusal}: State) =>
  step === 'confirming' ||
  step === 'confirmed' ||
  refusal === 'paymentRefunded';

function stateAfter(failure: unknown, otherwise: Step): State {
  const refusal = refusalCodeOf(failure);
  return {step: STEP_AFTER[refusal] ?? otherwise, refusal};
}

/** Holds a slot as soon as the patient is `ready`, takes the payment, and lets the slot go when the screen closes. */
export function useCheckout(
  {therapistId, startAt, planId, firstMeeting}: Routes['Checkout'],
  ready: boolean,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const [holdSlot, holding] = useHoldSlotMutation();
  const [enterCard, entering] = useEnterCardMutation();
  const [confirmBooking, confirming] = useConfirmBookingMutation();
  const [releaseHold] = useReleaseHoldMutation();
  const [leaveAttempt] = useLeavePaymentAttemptMutation();
  const [forgetAttempt] = useForgetPaymentAttemptMutation();
  const [hold, setHold] = useState<OwnHold>();
  const [state, setState] = useState<State>({step: 'hold'});
  const lastRequest = useRef<Promise<{data?: OwnHold}>>(undefined);
  const bookingId = hold?.bookingId;
  const booking = useBookingQuery(bookingId ?? skipToken).currentData;
  const isBeingCharged = usePendingPaymentsQuery().data?.some(
    ({id, pinned}) => id === bookingId && pinned,
  );
  const isUnlisted = useListingQuery(therapistId).currentData === null;
  const {step, refusal} =
    isUnlisted && !isBeingCharged && !mayHaveCharged(state)
      ? THERAPIST_GONE
      : state;

  const takeHold = useCallback(async () => {
    const request = holdSlot({therapistId, startAt, planId, firstMeeting});
    lastRequest.current = request;
    const {data, error} = await request;
    if (data) {
      setHold(data);
      setState({step: data.attempted ? 'confirming' : 'pay'});
    } else {
      setState(stateAfter(error, 'hold'));
    }
    return data;
  }, [holdSlot, therapistId, startAt, planId, firstMeeting]);

  const cards = useCardChoice(step === 'otherCard');
  const payLabelOf = (held: OwnHold) =>
    t(cards.paying ? 'savedCard.pay' : 'booking.pay', {
      amount: format.price(held),
      card: cards.paying?.digits,
    });

  async function pay(held: OwnHold | undefined) {
    if (held && isFree(held)) {
      setState({step: 'confirming'});
    } else if (held) {
      setState({step: 'pay'});
      const {data: sent, error} = await enterCard({
        bookingId: held.bookingId,
        card: cards.choice,
        label: payLabelOf(held),
        hasLeft: () => !lastRequest.current,
      });
      if (sent) {
        setHold({...held, attempted: true});
        setState({step: 'confirming'});
      } else if (error) {
        setState(stateAfter(error, 'pay'));
      }
    }
  }

  // A result that comes after the screen has closed is for Home to tell.
  const showResult = useCallback(
    (result: State) => {
      if (bookingId && lastRequest.current) {
        setState(result);
        forgetAttempt(bookingId);
      }
    },
    [bookingId, forgetAttempt],
  );

  const askForResult = useCallback(async () => {
    if (bookingId) {
      await confirmBooking({bookingId})
        .unwrap()
        .then(
          () => showResult({step: 'confirmed'}),
          failure =>
            isResultUnknown(failure) || showResult(stateAfter(failure, 'pay')),
        );
    }
  }, [bookingId, confirmBooking, showResult]);
  usePolling(askForResult, step === 'confirming');

  // The webhook can confirm a payment whose own answer never reached the phone.
  const session = booking?.status === 'confirmed' ? booking : undefined;
  useEffect(() => {
    if (session) {
      showResult({step: 'confirmed'});
    }
  }, [session, showResult]);

  const needsHold = ready && step === 'hold';
  useEffect(() => {
    if (needsHold) {
      takeHold();
    }
  }, [needsHold, takeHold]);

  const lapsesAt = step === 'pay' && !entering.isLoading && hold?.expiresAt;
  const mayBePaid = hold?.attempted || isBeingCharged;
  useEffect(() => {
    if (lapsesAt) {
      const lapsed: State = mayBePaid
        ? {step: 'confirming'}
        : {step: 'holdAgain', refusal: 'holdExpired'};
      const timer = setTimeout(() => setState(lapsed), lapsesAt - serverNow());
      return () => clearTimeout(timer);
    }
  }, [lapsesAt, mayBePaid]);

  useEffect(
    () => () => {
      lastRequest.current?.then(({data}) => {
        if (data) {
          leaveAttempt(data.bookingId);
          releaseHold({bookingId: data.bookingId});
        }
      });
      lastRequest.current = undefined;
    },
    [leaveAttempt, releaseHold],
  );

  return {
    hold,
    session,
    cards,
    ofPlan: planId !== undefined,
    step,
    refusal,
    busy: holding.isLoading || entering.isLoading || confirming.isLoading,
    payLabel: hold && payLabelOf(hold),
    takeHold,
    askForResult,
    pay: () => pay(hold),
    payWithOtherCard: () => takeHold().then(pay),
  };
}
