import {useTranslation} from 'react-i18next';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {SessionRow} from '../../components/SessionRow';
import {ShowMore} from '../../components/ShowMore';
import {Text} from '../../components/Text';
import {useSessionsQuery} from '../../store/booking';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {usePaging} from '../../hooks/usePaging';

/** The sessions with one patient, the latest first. */
export function SessionHistory({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {count, pageOf} = usePaging({first: 4});
  const history = useSessionsQuery({
    as: 'therapist',
    patientId,
    order: 'desc',
    count,
  });
  const {items, more} = pageOf(history);

  return (
    <Section
      title={t('patients.detail.sessions')}
      aside={capitalize(format.zone)}>
      <Loaded
        query={history}
        skeletonRows={2}
        empty={<Text color="muted">{t('patients.nothingBooked')}</Text>}>
        {() => (
          <>
            {items.map(booking => (
              <SessionRow
                key={booking.id}
                booking={booking}
                now={now}
                unnamed
              />
            ))}
            <ShowMore
              label={t('patients.detail.earlierSessions')}
              busy={more.loadingMore}
              onPress={more.onMore}
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}
