import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REPORT_REASONS,
  type ReportReason,
} from '../../../../domain/verification/report';
import {Choice} from '../../../components/Choice';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Field} from '../../../components/Field';
import {Column} from '../../../components/Layout';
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
      <Field
        hint={t('reports.notForEmergencies')}
        error={tried && !reason ? t('reports.reasonMissing') : undefined}>
        <Column role="radiogroup" aria-label={t('review.reason')}>
          {REPORT_REASONS.map(option => (
            <Choice
              key={option}
              role="radio"
              label={t(`reports.reasons.${option}`)}
              selected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Column>
      </Field>
    </ConfirmSheet>
  );
}
