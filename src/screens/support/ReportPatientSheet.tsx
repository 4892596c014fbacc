import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {Thread} from '../../../domain/messages/thread';
import {REPORT_MAX} from '../../../domain/support/calls';
import {
  PATIENT_REASONS,
  type PatientReason,
} from '../../../domain/support/supportCase';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ReasonField} from '../../components/ReasonField';
import {TextField} from '../../components/TextField';
import {useReportPatientMutation} from '../../store/support';
import {roomForText} from '../../utils/textScale';
import {showSuccess} from '../../utils/toast';

interface ReportPatientSheetProps {
  thread: Thread;
  visible: boolean;
  onClose(): void;
}

interface Draft {
  reportId: string;
  reason?: PatientReason;
  text: string;
  tried: boolean;
}

const newDraft = (): Draft => ({reportId: uuid(), text: '', tried: false});

/** It stays mounted while hidden, so that closing it loses no words. */
export function ReportPatientSheet({
  thread: {patientId, patientName: name},
  visible,
  onClose,
}: ReportPatientSheetProps) {
  const {t} = useTranslation();
  const [report, {isLoading, error}] = useReportPatientMutation();
  const [draft, setDraft] = useState(newDraft);
  const {reportId, reason, text, tried} = draft;
  const isTooLong = text.trim().length > REPORT_MAX;

  async function confirm() {
    setDraft({...draft, tried: true});
    if (
      reason &&
      !isTooLong &&
      !(await report({reportId, patientId, reason, text})).error
    ) {
      showSuccess(t('reports.sent'));
      setDraft(newDraft());
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('reports.title', {name})}
      text={t('support.report.text')}
      failure={error}
      confirm={{label: t('reports.send'), busy: isLoading, onPress: confirm}}
      onClose={onClose}>
      <ReasonField
        reasons={PATIENT_REASONS}
        labelOf={option => t(`support.reasons.${option}`)}
        value={reason}
        onChange={chosen => setDraft({...draft, reason: chosen})}
        tried={tried}
      />
      <TextField
        multiline
        label={t('support.report.details')}
        hint={t('support.report.detailsHint')}
        error={
          isTooLong
            ? t('support.report.tooLong', {most: REPORT_MAX})
            : undefined
        }
        readOnly={isLoading}
        value={text}
        onChangeText={typed => setDraft({...draft, text: typed})}
        style={{minHeight: roomForText(72)}}
      />
    </ConfirmSheet>
  );
}
