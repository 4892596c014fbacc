import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../domain/messages/thread';
import type {Entry} from '../../../../domain/record/entry';
import {ActionTiles} from '../../../components/ActionTiles';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {useOpenPlans} from '../../../hooks/useOpenPlans';
import {useSuspended} from '../../../hooks/useSuspended';
import {IntakeSummary} from '../intake/therapist/IntakeSummary';
import {PatientMenu} from '../../messages/PatientMenu';
import {OfferCard} from '../../plans/OfferCard';
import {PlanCard} from '../../plans/PlanCard';
import {RecordSummary} from '../RecordSummary';
import {PatientShares} from '../../safety/sharing/PatientShares';
import {ArchivePatient} from './ArchivePatient';

interface PatientSummaryProps {
  patient: Thread;
  now: number;
  onOpen(entry: Entry): void;
}

export const PatientSummary = memo(function Overview({
  patient,
  now,
  onOpen,
}: PatientSummaryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suspended = useSuspended();
  const {id: threadId, patientId} = patient;
  const open = useOpenPlans(now);
  const plans = open.plans.filter(plan => plan.patientId === patientId);
  const offers = open.offers.filter(offer => offer.patientId === patientId);
  const isClosed = suspended || !isOpen(patient);
  const openThread = {
    icon: MessageCircle,
    label: t(`patients.detail.${isClosed ? 'readMessages' : 'message'}`),
    onPress: () => navigation.navigate('Thread', {threadId}),
  };
  const offerSession = {
    icon: CalendarPlus,
    label: t('offer.action'),
    onPress: () => navigation.navigate('OfferSession', {patientId}),
  };
  const proposePlan = {
    icon: Repeat,
    label: t('plans.form.title'),
    onPress: () => navigation.navigate('ProposePlan', {patientId}),
  };

  return (
    <>
      <RecordSummary patientId={patientId} onOpen={onOpen}>
        {!suspended && (
          <ActionTiles
            actions={[
              openThread,
              ...(isClosed || patient.archived
                ? []
                : [offerSession, proposePlan]),
            ]}
          />
        )}
      </RecordSummary>
      <IntakeSummary thread={patient} />
      {offers.map(offer => (
        <OfferCard key={offer.id} offer={offer} now={now} />
      ))}
      {plans.map(plan => (
        <PlanCard key={plan.id} plan={plan} now={now} unnamed />
      ))}
      {!suspended && <PatientShares pair={patient} />}
      <ListRow
        icon={FileDown}
        title={t('documents.row')}
        onPress={() => navigation.navigate('PatientDocuments', {patientId})}
      />
      <Column gap={0}>
        <ArchivePatient patient={patient} />
        <PatientMenu thread={patient} inPage />
      </Column>
    </>
  );
});
