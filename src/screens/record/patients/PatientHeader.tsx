import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {ageAndPlace} from '../../../../domain/record/intake/filed';
import type {Thread} from '../../../../domain/messages/thread';
import type {Summary} from '../../../../domain/record/summary';
import {IconLine} from '../../../components/IconLine';
import {Row} from '../../../components/Layout';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useRecord} from '../../../hooks/useRecord';

interface PatientProps {
  patient: Thread;
  now: number;
}

/** Tags for a withdrawn consent and for any risk. */
export function RecordWarnings({summary}: {summary: Summary}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {consent, risk, riskAnswer} = summary;

  return (
    <>
      {consent?.content.kind === 'withdrawal' && (
        <Tag tone="warning" label={t('record.kinds.withdrawal')} />
      )}
      {risk && (
        <Tag
          tone={risk.level === 'low' ? 'warning' : 'danger'}
          icon={TriangleAlert}
          label={`${t(`record.risk.${risk.level}`)} · ${format.date(risk.note.at, 'short')}`}
        />
      )}
      {riskAnswer && (
        <Tag
          tone="danger"
          icon={TriangleAlert}
          label={`${t('scales.risk')} · ${format.date(riskAnswer.content.sentAt, 'short')}`}
        />
      )}
    </>
  );
}

/** Who the patient is, and what must be known before anything else: their consent and any risk. */
export function PatientFacts({patient, now}: PatientProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {summary, isAllOpen} = useRecord(patient.patientId);
  const {intake, consent} = summary;
  const known = intake && ageAndPlace(intake.content, format.dateOf(now));
  const facts = [
    known?.age && t('patients.detail.age', {age: known.age}),
    known?.place,
    t('patients.detail.since', {
      month: format.date(patient.createdAt, 'shortMonthAndYear'),
    }),
  ];

  return (
    <>
      <Text variant="small" color="muted">
        {capitalize(facts.filter(Boolean).join(' · '))}
      </Text>
      {consent?.content.kind === 'consent' && (
        <IconLine icon={Check} variant="small" color="primary">
          {t('record.consent.accepted')}
        </IconLine>
      )}
      {!consent && isAllOpen && (
        <IconLine icon={CircleDashed} variant="small" color="muted">
          {t('record.consent.missing')}
        </IconLine>
      )}
      <Row wrap gap={4}>
        <RecordWarnings summary={summary} />
      </Row>
    </>
  );
}

export const PatientHeader = (props: PatientProps) => (
  <ProfileHeader name={props.patient.patientName}>
    <PatientFacts {...props} />
  </ProfileHeader>
);
