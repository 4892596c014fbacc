import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE} from '../../../../domain/core/time';
import {Banner} from '../../../components/Banner';
import {Columns} from '../../../components/Columns';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {PageTitle} from '../../../components/PageTitle';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useOnline} from '../../../hooks/useOnline';
import {useHealthQuery} from '../../../store/support/health';
import {Jobs} from './Jobs';
import {Troubles} from './Troubles';
import {Waiting} from './Waiting';
import {useWeeks, Weeks} from './Weeks';

export function HealthScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const isFocused = useIsFocused();
  const options = {pollingInterval: isFocused ? MINUTE : 0};
  const query = useHealthQuery({}, options);
  const weeks = useWeeks(now, options);
  const {refetch} = query;
  const refresh = () => Promise.all([refetch(), weeks.query.refetch()]);
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  const checkedAt = query.data?.at;

  return (
    <Screen wide onRefresh={refresh}>
      <Row>
        <Column grow gap={0}>
          <PageTitle>{t('health.title')}</PageTitle>
          {checkedAt !== undefined && (
            <Text variant="small" color="muted">
              {t('health.checked', {when: format.dayAndTime(checkedAt, now)})}
            </Text>
          )}
        </Column>
        <IconButton
          icon={RefreshCw}
          label={t('health.refresh')}
          disabled={query.isFetching}
          onPress={refresh}
        />
      </Row>
      <Loaded query={{...query, refetch: refresh}}>
        {health => (
          <>
            {(query.error !== undefined || !online) && (
              <Banner tone="warning" text={t('health.outdated')} />
            )}
            <Troubles status={health} />
            <Columns>
              <>
                <Waiting status={health} />
                <Jobs health={health} />
              </>
              <Weeks {...weeks} />
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
