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
import {mergeHours} from '../../../../domain/scheduling/mergeHours';
import {WEEKDAYS, hoursOn} from '../../../../domain/scheduling/weeklyHours';
import {useAvailabilityQuery} from '../../../store/scheduling';
import {useTimeZone} from '../../../hooks/useTimeZone';

/** The same for hours that differ only in the order they are stored in. */
const fingerprint = ({
  timezone,
  rules,
  exceptions,
  noticeHours,
  firstMeeting = false,
  notTakingNew = false,
}: Availability) =>
  JSON.stringify([
    timezone,
    noticeHoursOf({noticeHours}),
    firstMeeting,
    notTakingNew,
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

/** The saved hours with unsaved edits over them. Whatever is not edited keeps following the server. */
export function useAvailabilityDraft(now: number) {
  const query = useAvailabilityQuery();
  const [draft, setDraft] = useState<{
    base: Availability;
    edits: Availability;
  }>();
  const timezone = useTimeZone();
  const saved = query.data ?? emptyAvailability(timezone);
  const hours = withoutPast(
    draft ? mergeHours(draft.base, draft.edits, saved) : saved,
    now,
  );
  const loaded = query.data === undefined ? undefined : hours;

  return {
    query: {...query, data: loaded, currentData: loaded},
    hours,
    draft,
    restore: setDraft,
    unsaved: fingerprint(hours) !== fingerprint(withoutPast(saved, now)),
    limit: limitPassed(hours),
    edit: (change: Partial<Availability>) =>
      setDraft({base: saved, edits: {...hours, ...change}}),
  };
}
