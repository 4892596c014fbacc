import {useNavigation} from '@react-navigation/native';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import {useTranslation} from 'react-i18next';
import {isFree, type Booking} from '../../../../domain/booking/booking';
import {
  canReport,
  reportableUntil,
} from '../../../../domain/support/cases/problem';
import {ListRow} from '../../../components/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useSide} from '../../../hooks/useUser';
import {OwnCaseRow} from './OwnCaseRow';
import {useOwnCases} from '../../../hooks/useOwnCases';

interface ProblemRowProps {
  booking: Booking;
  /** The app offers it unasked, after a short or broken call. */
  offered?: boolean;
}

/** "I had a problem" while a session can be reported, and Help once it is too late. */
export function ProblemRow({booking, offered}: ProblemRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const until = reportableUntil(booking);

  if (canReport(booking, useSide(), now)) {
    const date = format.date(until, 'withoutYear');
    const hint = isFree(booking) ? 'hintFree' : 'hint';
    return (
      <ListRow
        icon={MessageSquareWarning}
        tone={offered ? 'warning' : undefined}
        title={t('help.problem.title')}
        subtitle={t(offered ? 'help.problem.offer' : `help.problem.${hint}`, {
          date,
        })}
        onPress={() =>
          navigation.navigate('ReportProblem', {bookingId: booking.id})
        }
      />
    );
  }
  return now > until ? (
    <ListRow
      icon={CircleQuestion}
      title={t('help.title')}
      subtitle={t('help.hint')}
      onPress={() => navigation.navigate('Help')}
    />
  ) : null;
}

/** The person's open cases about one session. What is `offered` is not pressed on them while these load, or if they have any. */
export function SessionCases({booking, offered}: ProblemRowProps) {
  const {query, items} = useOwnCases();
  const cases = items.filter(({session}) => session?.bookingId === booking.id);
  const isLoading = query.data === undefined && !query.isError;

  return (
    <>
      {cases
        .filter(({stage}) => stage !== 'closed')
        .map(own => (
          <OwnCaseRow key={own.id} own={own} />
        ))}
      {offered && (
        <ProblemRow
          booking={booking}
          offered={!isLoading && cases.length === 0}
        />
      )}
    </>
  );
}
