import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {
  isFree,
  otherParty,
  type Booking,
} from '../../../../domain/booking/booking';
import {
  canReport,
  reasonsFor,
  REPORT_DAYS,
  reportableUntil,
} from '../../../../domain/support/cases/problem';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {IconLine} from '../../../components/IconLine';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useBooking} from '../../../hooks/useBooking';
import {useNow} from '../../../hooks/useNow';
import {useThisScreen} from '../../../hooks/useThisScreen';
import {useSide, useUser} from '../../../hooks/useUser';
import {refusalCodeOf} from '../../../services/core/backend';
import {useReportProblemMutation} from '../../../store/support/support';
import type {ScreenProps} from '../../../types/routes';
import {CaseForm} from './CaseForm';
import {SessionLine} from './SessionLine';
import {UnsentDraft, WriteInstead} from './UnsentDraft';
import {useCaseDraft} from './useCaseDraft';
import {useOwnCases} from '../../../hooks/useOwnCases';

function Problem({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const now = useNow();
  const side = useSide();
  const {replaceWith} = useThisScreen();
  const {id: bookingId, startAt} = booking;
  const {name} = otherParty(booking, useUser().id);
  const draft = useCaseDraft(`problem/${bookingId}`);
  const [report, request] = useReportProblemMutation();
  const open = useOwnCases().items.find(
    ({kind, stage, session}) =>
      kind === 'problem' &&
      stage !== 'closed' &&
      session?.bookingId === bookingId,
  );
  const isSpent = refusalCodeOf(request.error) === 'reportedTooOften';

  if (isSpent || !canReport(booking, side, now)) {
    return (
      <Screen
        title={t('help.problem.title')}
        footer={<WriteInstead draft={draft} replaces />}>
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('help.problem.over')}
          text={t(
            now > reportableUntil(booking)
              ? 'help.problem.tooLate'
              : 'help.problem.writeInstead',
            {days: REPORT_DAYS},
          )}
        />
        <UnsentDraft draft={draft} />
      </Screen>
    );
  }
  return (
    <CaseForm
      title={t('help.problem.title')}
      lead={
        <>
          <SessionLine startAt={startAt} withName={name} />
          {open && (
            <Banner
              tone="neutral"
              text={t('help.problem.alreadyOpen')}
              action={{
                label: t('help.problem.seeCase'),
                onPress: () => replaceWith('Case', {caseId: open.id}),
              }}
            />
          )}
        </>
      }
      question={t('help.problem.question')}
      reasons={reasonsFor(booking, side, now)}
      labelOf={reason => t(`help.problemReasons.${reason}`)}
      draft={draft}
      request={request}
      onSend={words => report({...words, bookingId})}>
      <IconLine icon={EyeOff} variant="small">
        {t('help.problem.otherSide', {name})}
      </IconLine>
      {!isFree(booking) && booking.status !== 'refunded' && (
        <IconLine icon={Hourglass} variant="small">
          {t(`help.problem.withheld.${side}`, {name})}
        </IconLine>
      )}
    </CaseForm>
  );
}

export function ReportProblemScreen({route}: ScreenProps<'ReportProblem'>) {
  const {t} = useTranslation();
  const query = useBooking(route.params.bookingId);

  return query.data ? (
    <Problem booking={query.data} />
  ) : (
    <Screen title={t('help.problem.title')}>
      <Loaded query={query} />
    </Screen>
  );
}
