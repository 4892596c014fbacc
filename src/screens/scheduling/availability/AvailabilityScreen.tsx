import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {noticeHoursOf} from '../../../../domain/scheduling/availability';
import {BOOKABLE_DAYS} from '../../../../domain/scheduling/slots';
import {isWithinHours} from '../../../../domain/scheduling/withinHours';
import {localDate} from '../../../../domain/core/time';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {TimeZoneField} from '../../../components/TimeZoneField';
import {useServices} from '../../../context/ServicesContext';
import {
  useCalendarLinkQuery,
  useSaveAvailabilityMutation,
} from '../../../store/scheduling';
import {useOnline} from '../../../hooks/useOnline';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {useBusyTime} from '../../../hooks/useBusyTime';
import {useCurrentFailure} from '../../../hooks/useCurrentFailure';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useNow} from '../../../hooks/useNow';
import {useTakenTime} from '../../../hooks/useTakenTime';
import {CalendarCard} from './CalendarCard';
import {DateChanges} from './DateChanges';
import {NewPatients} from './NewPatients';
import {NoticeField} from './NoticeField';
import {OutsideSessions} from './OutsideSessions';
import {SlotPreview} from './SlotPreview';
import {useAvailabilityDraft} from './useAvailabilityDraft';
import {WeeklyHours} from './WeeklyHours';

export function AvailabilityScreen() {
  const {t} = useTranslation();
  const {push} = useServices();
  const online = useOnline();
  const now = useNow();
  const {query, hours, draft, restore, unsaved, limit, edit} =
    useAvailabilityDraft(now);
  const {taken, isLoading} = useTakenTime(now, BOOKABLE_DAYS);
  const busy = useBusyTime(now, {fresh: true});
  const [saveAvailability, saving] = useSaveAvailabilityMutation();
  const failure = useCurrentFailure(saving.error, draft);
  const [confirming, setConfirming] = useState(false);
  const run = useLateFailure();
  const guard = useLeaveGuard(unsaved, draft, {restore});
  // Decided on opening, so that the card stays put once it is mended.
  const [calendarFirst] = useState(
    useCalendarLinkQuery().data?.state === 'error',
  );
  const outside = taken
    .filter(({startAt}) => startAt > now && !isWithinHours(hours, startAt))
    .sort((a, b) => a.startAt - b.startAt);

  const save = async () => {
    setConfirming(false);
    const change = {edits: {}, ...draft, firstZone: hours.timezone};
    if (!(await run(() => saveAvailability(change))).error) {
      showSuccess(t('availability.saved'));
      guard.leave();
      // Someone who has just opened hours will want to hear when they run out.
      push.register();
    }
  };

  const footer = unsaved && (
    <>
      {limit && (
        <Banner tone="danger" text={t(limit.key, {most: limit.most})} />
      )}
      {failure && <Banner tone="danger" text={describeFailure(failure)} />}
      {!online && (
        <Banner tone="neutral" text={t('availability.needsConnection')} />
      )}
      <Button
        label={t('availability.save')}
        busy={saving.isLoading}
        disabled={!online || !!limit || isLoading}
        onPress={outside.length > 0 ? () => setConfirming(true) : save}
      />
    </>
  );

  return (
    <Screen title={t('availability.title')} footer={footer}>
      <Loaded query={query} skeletonRows={5}>
        {() => (
          <>
            {calendarFirst && <CalendarCard now={now} />}
            <WeeklyHours hours={hours} onChange={rules => edit({rules})} />
            <DateChanges
              hours={hours}
              today={localDate(now, hours.timezone)}
              onChange={exceptions => edit({exceptions})}
            />
            {!calendarFirst && <CalendarCard now={now} />}
            <NewPatients hours={hours} onChange={edit} />
            <NoticeField
              value={noticeHoursOf(hours)}
              onChange={noticeHours => edit({noticeHours})}
            />
            <TimeZoneField
              value={hours.timezone}
              onChange={timezone => edit({timezone})}
            />
            <Section title={t('availability.preview')}>
              <Loaded query={busy} skeletonRows={1}>
                {time => <SlotPreview hours={hours} busy={time} now={now} />}
              </Loaded>
            </Section>
          </>
        )}
      </Loaded>
      <ConfirmSheet
        visible={confirming}
        title={t('availability.outside', {count: outside.length})}
        text={t('availability.outsideText', {count: outside.length})}
        confirm={{label: t('availability.saveAnyway'), onPress: save}}
        closeLabel={t('common.leave.stay')}
        onClose={() => setConfirming(false)}>
        <OutsideSessions sessions={outside} timezone={hours.timezone} />
      </ConfirmSheet>
      {guard.sheet}
    </Screen>
  );
}
