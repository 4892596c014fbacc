import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {SessionRow} from '../../components/SessionRow';
import {useSessionsQuery} from '../../store/sessions';
import {capitalize, useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';

const FIRST_PAGE = 4;
const PAGE = 20;

/** The sessions with one patient, the latest first. */
export function SessionHistory({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [shown, setShown] = useState(FIRST_PAGE);
  const history = useSessionsQuery({
    as: 'therapist',
    patientId,
    order: 'desc',
    count: shown + 1,
  });

  return (
    <Section
      title={t('practice.patient.sessions')}
      aside={capitalize(format.zone)}>
      <Loaded query={history} skeletonRows={2}>
        {sessions => (
          <>
            {sessions.slice(0, shown).map(booking => (
              <SessionRow
                key={booking.id}
                booking={booking}
                now={now}
                unnamed
              />
            ))}
            {sessions.length > shown && (
              <Button
                variant="text"
                label={t('practice.patient.earlierSessions')}
                onPress={() => setShown(shown + PAGE)}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
