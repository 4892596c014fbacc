import {useIsFocused, useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {MINUTE} from '../../../../domain/core/time';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {useReportsQuery} from '../../../store/verification';
import {useFormat} from '../../../hooks/useFormat';

/** Asked for and not listened to, because a stored report names its author. */
export const useOpenReports = () =>
  useReportsQuery(
    {},
    {
      skip: !useIsFocused(),
      refetchOnMountOrArgChange: true,
      pollingInterval: MINUTE,
    },
  );

export function ReportQueue({now}: {now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useOpenReports();

  return (
    <Loaded
      query={query}
      empty={
        <EmptyState
          icon={Flag}
          title={t('reports.none')}
          text={t('reports.noneText')}
        />
      }>
      {reports =>
        reports.map(({id, therapistId, therapistName, reason, createdAt}) => (
          <ListRow
            key={id}
            icon={Flag}
            title={therapistName}
            subtitle={`${t(`reports.reasons.${reason}`)}\n${format.dayAndTime(createdAt, now)}`}
            onPress={() => navigation.navigate('Review', {therapistId})}
          />
        ))
      }
    </Loaded>
  );
}
