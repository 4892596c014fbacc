import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../domain/messages/thread';
import {REPORT_MAX} from '../../../../domain/support/cases/calls';
import {PATIENT_REASONS} from '../../../../domain/support/cases/supportCase';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ReasonField} from '../../../components/ReasonField';
import {TextField} from '../../../components/TextField';
import {useReportPatientMutation} from '../../../store/support/support';
import {useTheme} from '../../../context/ThemeContext';
import {showSuccess} from '../../../utils/toast';
import {useCaseDraft} from './useCaseDraft';

interface ReportPatientSheetProps {
  thread: Thread;
  visible: boolean;
  onClose(): void;
}

/** Its words are a draft on the phone, so neither closing it nor a restart loses them. */
export function ReportPatientSheet({
  thread: {id, patientId, patientName: name},
  visible,
  onClose,
}: ReportPatientSheetProps) {
  const {t} = useTranslation();
  const {roomForText} = useTheme();
  const [report, {isLoading, error}] = useReportPatientMutation();
  const draft = useCaseDraft(`report/${id}`);
  const [tried, setTried] = useState(false);
  const {messageId: reportId, text} = draft;
  const reason = PATIENT_REASONS.find(option => option === draft.reason);
  const isTooLong = text.trim().length > REPORT_MAX;

  async function confirm() {
    setTried(true);
    if (
      reportId &&
      reason &&
      !isTooLong &&
      !(await report({reportId, patientId, reason, text})).error
    ) {
      showSuccess(t('reports.sent'));
      draft.discard();
      setTried(false);
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible={visible && draft.isLoaded}
      title={t('reports.title', {name})}
      text={t('support.report.text')}
      failure={error}
      confirm={{label: t('reports.send'), busy: isLoading, onPress: confirm}}
      onClose={onClose}>
      <ReasonField
        reasons={PATIENT_REASONS}
        labelOf={option => t(`support.reasons.${option}`)}
        value={reason}
        onChange={chosen => draft.change({reason: chosen})}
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
        onChangeText={typed => draft.change({text: typed})}
        style={{minHeight: roomForText(72)}}
      />
    </ConfirmSheet>
  );
}
