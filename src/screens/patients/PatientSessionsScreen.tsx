import {useTranslation} from 'react-i18next';
import {ListScreen} from '../../components/ListScreen';
import {Loaded} from '../../components/Loaded';
import {Section} from '../../components/Section';
import {SessionRow} from '../../components/SessionRow';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {usePaging} from '../../hooks/usePaging';
import {usePatient} from '../../hooks/useThreads';
import type {ScreenProps} from '../../types/routes';
import {useSessionsWith} from './SessionHistory';

export function PatientSessionsScreen({route}: ScreenProps<'PatientSessions'>) {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const format = useFormat();
  const now = useNow();
  const patient = usePatient(patientId).data;
  const {count, pageOf} = usePaging();
  const history = useSessionsWith(patientId, count);
  const {items, more} = pageOf(history);

  return (
    <ListScreen
      title={t('patients.detail.sessions')}
      items={items}
      renderRow={booking => <SessionRow booking={booking} now={now} unnamed />}
      {...more}>
      {patient && (
        <Section title={patient.patientName} aside={capitalize(format.zone)} />
      )}
      <Loaded query={history} />
    </ListScreen>
  );
}
