import {useNavigation} from '@react-navigation/native';
import Signature from 'lucide-react-native/icons/signature';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useArrivalRows} from '../../record/intake/therapist/useArrivals';
import {useUnsignedSessions} from '../../record/useUnsignedSessions';
import {RiskRow} from '../../safety/risk/RiskRow';
import {useRiskMarks} from '../../safety/risk/useRisk';

/** One session leads straight to its note, and several to their list. */
function UnsignedRow({oldest, count}: {oldest: Booking; count: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: bookingId, patientId, patientName: name, startAt} = oldest;
  const date = useFormat().date(startAt, 'short');

  return (
    <ListRow
      icon={Signature}
      tone="warning"
      title={t('dashboard.unsigned.sessions', {count})}
      subtitle={t('dashboard.unsigned.oldest', {count, name, date})}
      onPress={() =>
        count === 1
          ? navigation.navigate('NoteEditor', {patientId, bookingId})
          : navigation.navigate('UnsignedSessions')
      }
    />
  );
}

/** What waits for the therapist, the gravest first: marked messages, new intakes, and notes to sign. */
export const Pending = memo(function ToDo({now}: {now: number}) {
  const {t} = useTranslation();
  const marks = useRiskMarks();
  const arrivals = useArrivalRows(now);
  const unsigned = useUnsignedSessions(now);

  return marks.length + arrivals.length + unsigned.length > 0 ? (
    <Section title={t('risk.pending')}>
      <RowGroup>
        {marks.map(mark => (
          <RiskRow
            key={mark.id}
            mark={mark}
            title={t('risk.read', {name: mark.patientName})}
            now={now}
          />
        ))}
        {arrivals}
        {unsigned[0] && (
          <UnsignedRow oldest={unsigned[0]} count={unsigned.length} />
        )}
      </RowGroup>
      {marks.length > 0 && (
        <Text variant="caption" color="muted">
          {t('risk.limits')}
        </Text>
      )}
    </Section>
  ) : null;
});
