import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {nextSessionOf} from '../../../domain/messages/nextSession';
import {isOpen, threadIdOf, type Thread} from '../../../domain/messages/thread';
import {Loaded} from '../../components/Loaded';
import {ProfileHeader} from '../../components/ProfileHeader';
import {Text} from '../../components/Text';
import {useThread} from '../../hooks/useThreads';
import {useUser} from '../../hooks/useUser';
import {useSuspended} from '../../hooks/useSuspended';
import type {ScreenProps} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {PatientMenu} from '../messages/PatientMenu';
import {ArchivePatient} from './ArchivePatient';
import {PatientBanners} from './PatientBanners';
import {ExportRecord} from '../record/ExportRecord';
import {PatientNotes} from '../record/PatientNotes';
import {PlanCard} from '../plans/PlanCard';
import {useOpenPlans} from '../../hooks/useOpenPlans';
import {PatientShares} from '../safety/sharing/PatientShares';
import {ActionTiles} from '../../components/ActionTiles';
import {SessionHistory} from './SessionHistory';

function PatientHeader({patient}: {patient: Thread}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {patientName, createdAt, sessionsCompleted: count} = patient;
  const nextSessionAt = nextSessionOf(patient, useNow());

  return (
    <ProfileHeader
      name={patientName}
      stats={[
        {value: String(count), label: t('patients.detail.completed', {count})},
        ...(nextSessionAt
          ? [
              {
                value: format.date(nextSessionAt, 'short'),
                label: t('patients.detail.next'),
              },
            ]
          : []),
      ]}>
      <Text variant="small" color="muted">
        {t('patients.detail.since', {
          month: format.date(createdAt, 'monthAndYear'),
        })}
      </Text>
    </ProfileHeader>
  );
}

export function PatientDetailScreen({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>) {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const threadId = threadIdOf({patientId, therapistId: useUser().id});
  const query = useThread(threadId);
  const patient = query.data;
  const now = useNow();
  const plans = useOpenPlans(now).plans.filter(
    plan => plan.patientId === patientId,
  );
  const suspended = useSuspended();
  const isClosed = suspended || (patient && !isOpen(patient));
  const openThread = {
    icon: MessageCircle,
    label: t(`patients.detail.${isClosed ? 'readMessages' : 'message'}`),
    onPress: () => navigation.navigate('Thread', {threadId}),
  };
  const proposePlan = {
    icon: Repeat,
    label: t('plans.form.title'),
    onPress: () => navigation.navigate('ProposePlan', {patientId}),
  };

  return (
    <PatientNotes
      patientId={patientId}
      title={t('patients.detail.title')}
      actions={patient && <PatientMenu thread={patient} />}
      hero={patient && <PatientHeader patient={patient} />}>
      <Loaded query={query} skeletonRows={1} />
      {patient && <PatientBanners patient={patient} />}
      <ActionTiles
        actions={[
          ...(suspended ? [] : [openThread]),
          {
            icon: NotebookPen,
            label: t('patients.detail.writeNote'),
            onPress: () => navigation.navigate('NoteEditor', {patientId}),
          },
          ...(isClosed || patient?.archived ? [] : [proposePlan]),
        ]}
      />
      {plans.map(plan => (
        <PlanCard key={plan.id} plan={plan} now={now} unnamed />
      ))}
      {patient && !suspended && <PatientShares pair={patient} />}
      {patient && <SessionHistory patientId={patientId} />}
      {patient && <ExportRecord patientId={patientId} />}
      {patient && <ArchivePatient patient={patient} />}
    </PatientNotes>
  );
}
