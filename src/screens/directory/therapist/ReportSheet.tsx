import {useTranslation} from 'react-i18next';
import {REPORT_REASONS} from '../../../../domain/verification/report';
import {ReasonSheet} from '../../../components/ReasonSheet';
import {useReportProfileMutation} from '../../../store/verification';

interface ReportSheetProps {
  therapist: {id: string; name: string};
  onClose(): void;
}

export function ReportSheet({therapist, onClose}: ReportSheetProps) {
  const {t} = useTranslation();
  const [report, sending] = useReportProfileMutation();

  return (
    <ReasonSheet
      title={t('reports.title', {name: therapist.name})}
      text={t('reports.text')}
      reasons={REPORT_REASONS}
      labelOf={reason => t(`reports.reasons.${reason}`)}
      sending={sending}
      onSend={reason => report({therapistId: therapist.id, reason})}
      onClose={onClose}
    />
  );
}
