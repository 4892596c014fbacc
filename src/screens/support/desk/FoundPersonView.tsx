import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../../domain/booking/booking';
import {
  MOST_SESSIONS_FOUND,
  type FoundPerson,
} from '../../../../domain/support/desk/lookUp';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Fact} from '../../../components/Fact';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {SessionStatusTag} from '../../../components/SessionRow';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {CaseList} from './CaseList';
import {PersonSummary} from './PersonSummary';
import {StartCase} from './StartCase';
import {Transfers} from './Transfers';

function Sessions({
  person,
  sessions,
}: Pick<FoundPerson, 'person' | 'sessions'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const amount = MOST_SESSIONS_FOUND;

  return (
    <Section
      title={t('lookUp.sessions')}
      aside={
        sessions.length === amount
          ? t('lookUp.latestSessions', {amount})
          : undefined
      }>
      {sessions.length === 0 ? (
        <Text color="muted">{t('lookUp.noSessions')}</Text>
      ) : (
        <RowGroup>
          {sessions.map(booking => (
            <ListRow
              key={booking.id}
              icon={Calendar}
              title={format.dayAndTime(booking.startAt, now)}
              subtitle={`${otherParty(booking, person.id).name} · ${format.price(booking)}`}
              trailing={<SessionStatusTag booking={booking} now={now} />}
              onPress={() =>
                navigation.navigate('DeskSession', {bookingId: booking.id})
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function FoundPersonView({
  person,
  sessions,
  payouts,
  cases,
}: FoundPerson) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Columns>
      <Column gap={16}>
        <Section title={t('lookUp.account')}>
          <Card>
            <PersonSummary who={person} />
            <Fact
              label={t('lookUp.since')}
              value={format.date(person.createdAt, 'withYear')}
            />
            <StartCase personId={person.id} />
          </Card>
        </Section>
        <CaseList
          title={t('lookUp.cases')}
          none={t('lookUp.noCases')}
          rows={cases}
        />
        {payouts && <Transfers {...payouts} />}
      </Column>
      <Sessions person={person} sessions={sessions} />
    </Columns>
  );
}
