import {useMemo, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {
  hourAfter,
  layOutPlan,
  planSlots,
  startsOf,
} from '../../../domain/plans/layout';
import type {CarePlan} from '../../../domain/plans/plan';
import {BOOKABLE_DAYS} from '../../../domain/scheduling/slots';
import {readSessionPrice} from '../../../domain/directory/price';
import {DAY} from '../../../domain/core/time';
import {formatAmount} from '../../../domain/core/money';
import {useFormat} from '../../hooks/useFormat';
import {useChosenSlot} from '../scheduling/slots/useChosenSlot';
import type {OwnCalendar} from './WithCalendar';

const USUAL_SESSIONS = 8;

export interface PlanSetting extends OwnCalendar {
  /** The plan that this one carries on. */
  earlier: CarePlan | null | undefined;
}

/** A proposal as it is being made, and the dates that it would have. */
export function usePlanDraft({calendar, listing, earlier}: PlanSetting) {
  const {language} = useFormat();
  const {now, offered} = calendar;
  const {currency} = listing;
  const [planId] = useState(() => uuid());
  const [first] = useState({
    everyWeeks: earlier?.everyWeeks ?? 1,
    sessions: earlier?.sessions ?? USUAL_SESSIONS,
    price:
      earlier?.currency === currency && earlier.priceMinor < listing.priceMinor
        ? formatAmount(earlier.priceMinor, currency, language)
        : '',
    carriesOn: true,
  });
  const [terms, setTerms] = useState(first);
  const {everyWeeks, sessions, price, carriesOn} = terms;

  const slots = useMemo(
    () => planSlots(calendar, now, now + BOOKABLE_DAYS * DAY),
    [calendar, now],
  );
  const [chosen, choose] = useChosenSlot(slots, now);
  const following =
    earlier && carriesOn ? hourAfter(calendar, earlier) : undefined;
  const firstAt = following ?? chosen;
  const {timezone} = offered;
  const weeks = useMemo(
    () =>
      firstAt
        ? layOutPlan(calendar, {firstAt, everyWeeks, timezone}, sessions)
        : [],
    [calendar, firstAt, everyWeeks, timezone, sessions],
  );
  const starts = startsOf(weeks);
  const priceMinor = price.trim()
    ? readSessionPrice(price, currency, listing.priceMinor)
    : listing.priceMinor;

  return {
    terms,
    change: (edit: Partial<typeof terms>) => setTerms({...terms, ...edit}),
    edited: terms !== first || chosen !== undefined,
    /** Missing while the first hour follows from the earlier plan. */
    choice: following ? undefined : {slots, value: chosen, onChange: choose},
    starts,
    passedOver: weeks.flatMap(({date, startAt}) => (startAt ? [] : date)),
    fits: starts.length === sessions,
    proposal:
      typeof priceMinor === 'number'
        ? {planId, everyWeeks, starts, priceMinor, currency}
        : undefined,
  };
}
