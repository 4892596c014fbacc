import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {SessionRow} from '../../components/SessionRow';
import {Text} from '../../components/Text';
import {useSessionsQuery} from '../../store/booking';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';

const SHOWN = 4;

export const useSessionsWith = (patientId: string, count: number) =>
  useSessionsQuery({as: 'therapist', patientId, order: 'desc', count});

/** The latest sessions with one patient, and the way to the rest. */
export function SessionHistory({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const history = useSessionsWith(patientId, SHOWN + 1);

  return (
    <Section
      title={t('patients.detail.sessions')}
      aside={capitalize(format.zone)}>
      <Loaded
        query={history}
        skeletonRows={2}
        empty={<Text color="muted">{t('patients.nothingBooked')}</Text>}>
        {sessions => (
          <>
            {sessions.slice(0, SHOWN).map(booking => (
              <SessionRow
                key={booking.id}
                booking={booking}
                now={now}
                unnamed
              />
            ))}
            {sessions.length > SHOWN && (
              <Button
                variant="text"
                label={t('patients.detail.earlierSessions')}
                onPress={() =>
                  navigation.navigate('PatientSessions', {patientId})
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
