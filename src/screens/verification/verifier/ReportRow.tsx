import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import type {Report} from '../../../../domain/verification/report';
import {ListRow} from '../../../components/ListRow';
import {useFormat} from '../../../hooks/useFormat';

export function ReportRow({report, now}: {report: Report; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {therapistId, therapistName, reason, createdAt} = report;

  return (
    <ListRow
      icon={Flag}
      title={therapistName}
      subtitle={`${t(`reports.reasons.${reason}`)}\n${format.dayAndTime(createdAt, now)}`}
      onPress={() => navigation.navigate('Review', {therapistId})}
    />
  );
}
