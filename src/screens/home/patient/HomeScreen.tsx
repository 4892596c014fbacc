import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {lostTherapist} from '../../../../domain/messages/calls';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {ListScreen} from '../../../components/ListScreen';
import {PageTitle} from '../../../components/PageTitle';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {SessionRow} from '../../../components/SessionRow';
import {useUser} from '../../../hooks/useUser';
import {useThreads} from '../../../hooks/useThreads';
import {useNow} from '../../../hooks/useNow';
import {PendingPayment} from '../../booking/checkout/PendingPayment';
import {usePendingPayment} from '../../booking/checkout/usePendingPayment';
import {
  FirstSessionCard,
  useAwaitedThreads,
} from '../../record/patients/invitations/FirstSessionCard';
import {InvitationPrompt} from '../../../components/InvitationPrompt';
import {FindTherapist} from '../../directory/matching/FindTherapist';
import {MomentForYou} from '../../safety/calm/MomentForYou';
import {MoodPrompt} from '../../journal/MoodPrompt';
import {UnreadableChanges} from '../../sealing/items/UnreadableChanges';
import {CareLinks} from './CareLinks';
import {MoreLinks} from './MoreLinks';
import {BookAgain} from '../../booking/BookAgain';
import {ProposalCard} from '../../booking/session/ProposalCard';
import {OfferCard} from '../../plans/OfferCard';
import {PlanCard} from '../../plans/PlanCard';
import {useOpenPlans} from '../../../hooks/useOpenPlans';
import {firstNameOf} from '../../../utils/firstName';
import {FirstSessionRow} from './FirstSessionRow';
import {NextSessionCard} from './NextSessionCard';
import {TherapistLeftCard} from './TherapistLeftCard';
import {ThisWeek} from './ThisWeek';
import {usePatientSessions} from '../../../hooks/usePatientSessions';

export function HomeScreen() {
  const {t} = useTranslation();
  const {displayName} = useUser();
  const now = useNow();
  const {query, recent, overrunning, next, later, calledOff, past} =
    usePatientSessions(now);
  const {plans, offers} = useOpenPlans(now);
  const ended = [...overrunning, ...past.items];
  const last = ended.find(({status}) => status === 'completed');
  // A plan's own card leads to its first session, at the plan's price.
  const awaited = useAwaitedThreads().filter(
    ({therapistId}) =>
      ![...plans, ...offers].some(plan => plan.therapistId === therapistId),
  );
  const pending = usePendingPayment();
  const isInCare =
    pending?.result === 'confirming' ||
    awaited.length > 0 ||
    next !== undefined ||
    plans.length > 0 ||
    offers.length > 0 ||
    last !== undefined;
  const lost = lostTherapist(useThreads().threads, now);
  const hasBooked = recent.length > 0 || ended.length > 0;
  const rowOf = (booking: Booking) => (
    <SessionRow key={booking.id} booking={booking} now={now} />
  );

  return (
    <ListScreen
      onRefresh={query.refetch}
      items={past.items}
      renderRow={rowOf}
      {...past.more}>
      <PageTitle>
        {t('home.greeting', {name: firstNameOf(displayName)})}
      </PageTitle>
      {pending && <PendingPayment {...pending} />}
      {overrunning.map(rowOf)}
      {recent.map(booking => (
        <ProposalCard key={booking.id} booking={booking} now={now} />
      ))}
      <Loaded query={query} skeletonRows={2}>
        {() =>
          next ? (
            <NextSessionCard booking={next} now={now} />
          ) : (
            !isInCare &&
            !lost && (
              <Card>
                <EmptyState
                  icon={CalendarHeart}
                  title={t('home.none')}
                  text={t('home.noneText')}>
                  <FindTherapist />
                </EmptyState>
              </Card>
            )
          )
        }
      </Loaded>
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} now={now} />
      ))}
      {lost && <TherapistLeftCard thread={lost} />}
      {awaited.map(thread => (
        <FirstSessionCard key={thread.id} thread={thread} />
      ))}
      {next && <FirstSessionRow booking={next} />}
      <ThisWeek now={now} />
      {plans.map(plan => (
        <PlanCard key={plan.id} plan={plan} now={now} />
      ))}
      {last && <BookAgain after={last} now={now} />}
      <UnreadableChanges />
      <MomentForYou />
      <MoodPrompt />
      {later.length > 0 && (
        <Section title={t('home.later')}>
          <RowGroup>{later.map(rowOf)}</RowGroup>
        </Section>
      )}
      {calledOff.length > 0 && (
        <Section title={t('home.calledOff')}>
          <RowGroup>{calledOff.map(rowOf)}</RowGroup>
        </Section>
      )}
      <CareLinks />
      {(hasBooked || isInCare) && (
        <MoreLinks hasBooked={hasBooked} isInCare={isInCare} />
      )}
      <InvitationPrompt />
      {past.items.length > 0 && <Section title={t('home.past')} />}
    </ListScreen>
  );
}
