import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Hold} from '../../../domain/booking/checkout';
import type {RefusalCode} from '../../../domain/refusal';
import {refusalCodeOf} from '../../services/backend';
import {
  useHoldSlotMutation,
  usePayForHoldMutation,
  useReleaseHoldMutation,
} from '../../store/payments';
import {useBookingQuery} from '../../store/sessions';
import type {Routes} from '../../types/routes';
import {useFormat} from '../../utils/useFormat';

/** What the patient can do next. */
type Step = 'hold' | 'pay' | 'holdAgain' | 'otherCard' | 'otherHour';

const STEP_AFTER: Partial<Record<RefusalCode, Step>> = {
  holdExpired: 'holdAgain',
  cardDeclined: 'otherCard',
  slotTaken: 'otherHour',
  tooSoon: 'otherHour',
  planHourGone: 'otherHour',
  planHourPaid: 'otherHour',
  planHourTooFar: 'otherHour',
  ownSessionOverlaps: 'otherHour',
  therapistUnavailable: 'otherHour',
};

/** Holds a slot as soon as the patient is `ready`, takes the payment, and lets the slot go when the screen closes. */
export function useCheckout(
  {therapistId, startAt, planId}: Routes['Checkout'],
  ready: boolean,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const [holdSlot, holding] = useHoldSlotMutation();
  const [payForHold, paying] = usePayForHoldMutation();
  const [releaseHold] = useReleaseHoldMutation();
  const [hold, setHold] = useState<Hold>();
  const [{step, refusal}, setState] = useState<{
    step: Step;
    refusal?: RefusalCode;
  }>({step: 'hold'});
  const lastRequest = useRef<Promise<{data?: Hold}>>(undefined);
  // The webhook can confirm a payment whose own answer never reached the phone.
  const booking = useBookingQuery(hold?.bookingId ?? skipToken).currentData;

  const fail = useCallback((failure: unknown, otherwise: Step) => {
    const code = refusalCodeOf(failure);
    setState({step: STEP_AFTER[code] ?? otherwise, refusal: code});
  }, []);

  const takeHold = useCallback(async () => {
    const request = holdSlot({therapistId, startAt, planId});
    lastRequest.current = request;
    const {data, error} = await request;
    if (data) {
      setHold(data);
      setState({step: 'pay'});
    } else {
      fail(error, 'hold');
    }
    return data;
  }, [holdSlot, therapistId, startAt, planId, fail]);

  const payLabelOf = ({priceMinor, currency}: Hold) =>
    t('booking.pay', {amount: format.money(priceMinor, currency)});

  async function pay(held: Hold | undefined) {
    if (held) {
      setState({step: 'pay'});
      await payForHold({
        bookingId: held.bookingId,
        payLabel: payLabelOf(held),
        hasLeft: () => !lastRequest.current,
      })
        .unwrap()
        .catch(failure => fail(failure, 'pay'));
    }
  }

  const needsFirstHold = ready && !hold;
  useEffect(() => {
    if (needsFirstHold) {
      takeHold();
    }
  }, [needsFirstHold, takeHold]);

  const lapsesAt = step === 'pay' && !paying.isLoading && hold?.expiresAt;
  useEffect(() => {
    if (lapsesAt) {
      const lapse = () => setState({step: 'holdAgain', refusal: 'holdExpired'});
      const timer = setTimeout(lapse, lapsesAt - Date.now());
      return () => clearTimeout(timer);
    }
  }, [lapsesAt]);

  useEffect(
    () => () => {
      lastRequest.current?.then(
        ({data}) => data && releaseHold({bookingId: data.bookingId}),
      );
      lastRequest.current = undefined;
    },
    [releaseHold],
  );

  return {
    hold,
    ofPlan: planId !== undefined,
    step,
    refusal,
    busy: holding.isLoading || paying.isLoading,
    confirmed: paying.data === 'confirmed' || booking?.status === 'confirmed',
    payLabel: hold && payLabelOf(hold),
    takeHold,
    pay: () => pay(hold),
    payWithOtherCard: () => takeHold().then(pay),
  };
}
