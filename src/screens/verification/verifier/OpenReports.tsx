import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Review} from '../../../../domain/verification/review';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useDismissReportsMutation} from '../../../store/verification';
import {showSuccess} from '../../../utils/toast';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';

export function OpenReports({
  review,
  onDismissed,
}: {
  review: Review;
  onDismissed(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [dismiss, {isLoading, error}] = useDismissReportsMutation();
  const [asking, setAsking] = useState(false);
  const {reports, profile} = review;
  const count = reports.length;

  async function confirm() {
    const ids = reports.map(({id}) => id);
    if (!(await dismiss({therapistId: profile.id, ids})).error) {
      showSuccess(t('review.decided'));
      onDismissed();
    }
  }

  return (
    <Section title={t('reports.open', {count})}>
      {reports.map(({id, reason, fromOwnPatient, createdAt}) => (
        <ListRow
          key={id}
          icon={Flag}
          title={t(`reports.reasons.${reason}`)}
          subtitle={`${t(fromOwnPatient ? 'reports.fromPatient' : 'reports.fromVisitor')}\n${format.dayAndTime(createdAt, now)}`}
        />
      ))}
      {profile.status === 'approved' && (
        <Text variant="small" color="muted">
          {t('reports.onSuspending')}
        </Text>
      )}
      <Button
        variant="outline"
        label={t('reports.dismiss.action', {count})}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('reports.dismiss.title', {count})}
        text={t('reports.dismiss.text')}
        failure={error}
        confirm={{
          label: t('reports.dismiss.confirm'),
          busy: isLoading,
          onPress: confirm,
        }}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
