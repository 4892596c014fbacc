import {useNavigation} from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '../../../../domain/booking/booking';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {SessionRow} from '../../../components/SessionRow';
import {useListingQuery} from '../../../store/directory';
import {slotsApi} from '../../../store/scheduling';
import {useAppDispatch} from '../../../store/hooks';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useUser} from '../../../hooks/useUser';
import {IntakeOfferRow} from '../../record/intake/therapist/IntakeOfferRow';
import {TaskLibraryRow} from '../../record/tasks/therapist/TaskLibraryRow';
import {InviteRow} from '../../record/patients/invitations/InviteRow';
import {PayoutAlert} from '../../payments/earnings/PayoutAlert';
import {ProfileStatus} from '../../verification/therapist/ProfileStatus';
import {UnreadableChanges} from '../../sealing/items/UnreadableChanges';
import {KeyReminder} from '../../sealing/keys/KeyReminder';
import {PracticeSummary} from './PracticeSummary';
import {DayHeader} from './DayHeader';
import {NextPatientCard} from './NextPatientCard';
import {Pending} from './Pending';
import {PracticeAlerts} from './PracticeAlerts';
import {Shortcuts} from './Shortcuts';
import {useRemarks} from './useRemarks';
import {useToday} from './useToday';

export function DashboardScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const {query, count, next, later, earlier} = useToday(now);
  const {remarkOn} = useRemarks(now);
  const listing = useListingQuery(useUser().id).data;

  const sectionOf = (title: string, sessions: Booking[]) =>
    sessions.length > 0 && (
      <Section title={title} aside={capitalize(format.zone)}>
        <RowGroup>
          {sessions.map(booking => (
            <SessionRow
              key={booking.id}
              booking={booking}
              now={now}
              remark={remarkOn(booking)}
              withinDay
              pictured
            />
          ))}
        </RowGroup>
      </Section>
    );

  const refresh = () => {
    dispatch(slotsApi.util.invalidateTags(['Slots']));
    return query.refetch();
  };

  return (
    <Screen onRefresh={refresh} hero={<DayHeader sessions={count} now={now} />}>
      <Loaded query={query} skeletonRows={2}>
        {() => next && <NextPatientCard booking={next} now={now} />}
      </Loaded>
      <Pending now={now} />
      <KeyReminder evenIfLocked />
      <UnreadableChanges />
      <ProfileStatus />
      <PayoutAlert />
      <PracticeAlerts now={now} />
      {sectionOf(t('dashboard.later'), later)}
      {sectionOf(t('dashboard.earlier'), earlier)}
      {count === 0 && (
        <Section title={t('dashboard.today')}>
          <ListRow
            icon={Coffee}
            title={t('dashboard.noneToday')}
            subtitle={t('dashboard.seeComingDays')}
            onPress={() => navigation.navigate('Tabs', {screen: 'Agenda'})}
          />
        </Section>
      )}
      <View style={styles.edgeToEdge}>
        <PracticeSummary sessionsToday={count} now={now} />
      </View>
      <Shortcuts />
      <RowGroup>
        {listing && <InviteRow />}
        <IntakeOfferRow />
        <TaskLibraryRow />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -16, marginTop: 8},
});
