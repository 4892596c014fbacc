import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REPORT_REASONS,
  type ReportReason,
} from '../../../../domain/verification/report';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ReasonField} from '../../../components/ReasonField';
import {useReportProfileMutation} from '../../../store/verification';
import {showSuccess} from '../../../utils/toast';

interface ReportSheetProps {
  therapist: {id: string; name: string};
  onClose(): void;
}

export function ReportSheet({therapist, onClose}: ReportSheetProps) {
  const {t} = useTranslation();
  const [report, {isLoading, error}] = useReportProfileMutation();
  const [reason, setReason] = useState<ReportReason>();
  const [tried, setTried] = useState(false);

  async function confirm() {
    setTried(true);
    if (reason && !(await report({therapistId: therapist.id, reason})).error) {
      showSuccess(t('reports.sent'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('reports.title', {name: therapist.name})}
      text={t('reports.text')}
      failure={error}
      confirm={{label: t('reports.send'), busy: isLoading, onPress: confirm}}
      onClose={onClose}>
      <ReasonField
        reasons={REPORT_REASONS}
        labelOf={option => t(`reports.reasons.${option}`)}
        hint={t('reports.notForEmergencies')}
        value={reason}
        onChange={setReason}
        tried={tried}
      />
    </ConfirmSheet>
  );
}
