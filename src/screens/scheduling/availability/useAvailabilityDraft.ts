import {useState} from 'react';
import {
  emptyAvailability,
  MAX_EXCEPTIONS,
  MAX_RULES,
  noticeHoursOf,
  withoutPast,
  type Availability,
} from '../../../../domain/scheduling/availability';
import {listChanges} from '../../../../domain/scheduling/dateChanges';
import {WEEKDAYS, hoursOn} from '../../../../domain/scheduling/weeklyHours';
import {useAvailabilityQuery} from '../../../store/scheduling';
import {useTimeZone} from '../../../hooks/useTimeZone';

/** The same for hours that differ only in the order they are stored in. */
const fingerprint = ({
  timezone,
  rules,
  exceptions,
  noticeHours,
}: Availability) =>
  JSON.stringify([
    timezone,
    noticeHoursOf({noticeHours}),
    WEEKDAYS.map(weekday => hoursOn(rules, weekday)),
    listChanges(exceptions),
  ]);

function limitPassed({rules, exceptions}: Availability) {
  if (rules.length > MAX_RULES) {
    return {key: 'availability.tooManyBlocks', most: MAX_RULES} as const;
  }
  return exceptions.length > MAX_EXCEPTIONS
    ? ({key: 'availability.tooManyChanges', most: MAX_EXCEPTIONS} as const)
    : undefined;
}

/** The saved hours with unsaved edits over them. A part that is not edited keeps following the server. */
export function useAvailabilityDraft(now: number) {
  const query = useAvailabilityQuery();
  const [edits, setEdits] = useState<Partial<Availability>>({});
  const timezone = useTimeZone();
  const saved = query.data ?? emptyAvailability(timezone);
  const hours = withoutPast({...saved, ...edits}, now);
  const loaded = query.data === undefined ? undefined : hours;

  return {
    query: {...query, data: loaded, currentData: loaded},
    hours,
    edits,
    unsaved: fingerprint(hours) !== fingerprint(withoutPast(saved, now)),
    limit: limitPassed(hours),
    edit: (change: Partial<Availability>) =>
      setEdits(before => ({...before, ...change})),
  };
}
