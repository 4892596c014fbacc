import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {isAskedToKeep, openProposal} from '../../../../domain/booking/proposal';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import {useObservable} from '../../../hooks/useObservable';
import {useThreads} from '../../../hooks/useThreads';
import {useVault} from '../../../hooks/useVault';
import {filingOf} from '../../../services/record/intake/filing';

/** The few words that a therapist should read beside a session. */
export function useRemarks(now: number) {
  const {t} = useTranslation();
  const {threads} = useThreads();
  const filed = useObservable(filingOf(useVault()).byThread);
  const clashes = useCalendarClash(now);

  /** Why it may not take place at its time. */
  function doubtOn(booking: Booking) {
    if (isAskedToKeep(booking, now)) {
      return t('reschedule.proposal.keep.remark');
    }
    if (openProposal(booking, now)) {
      return t('reschedule.proposal.remark');
    }
    return booking.status === 'confirmed' && clashes(booking)
      ? t('agenda.underEvent')
      : undefined;
  }

  function asFirst({patientId, startAt, firstMeeting}: Booking) {
    const thread = threads.find(
      one => one.patientId === patientId && one.firstSessionAt === startAt,
    );
    const hasIntake =
      thread &&
      filed[thread.id]?.arrivals.some(({kind}) => kind !== 'withdrawal');
    return [
      thread && !firstMeeting && t('dashboard.firstSession'),
      hasIntake && t('dashboard.intakeReady'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return {
    doubtOn,
    remarkOn: (booking: Booking) => doubtOn(booking) ?? asFirst(booking),
  };
}
