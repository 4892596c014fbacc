import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useListingQuery} from '../../../store/directory';
import type {ScreenProps} from '../../../types/routes';
import {ReportProfile} from './ReportProfile';
import {ThreadLink} from './ThreadLink';
import {TherapistProfileView} from './TherapistProfileView';
import {WaitForHour} from '../../scheduling/slots/WaitForHour';

export function TherapistProfileScreen({
  navigation,
  route,
}: ScreenProps<'TherapistProfile'>) {
  const {t} = useTranslation();
  const {therapistId} = route.params;
  const query = useListingQuery(therapistId);
  const seeOthers = (
    <Button
      variant="outline"
      label={t('directory.profile.seeOthers')}
      onPress={() => navigation.popTo('Browse')}
    />
  );

  return query.currentData ? (
    <TherapistProfileView
      key={therapistId}
      listing={query.currentData}
      notice={<ThreadLink therapistId={therapistId} />}
      whenFull={
        <>
          <WaitForHour therapistId={therapistId} />
          {seeOthers}
        </>
      }
      onBook={startAt =>
        navigation.navigate('Checkout', {therapistId, startAt})
      }>
      <ReportProfile listing={query.currentData} />
    </TherapistProfileView>
  ) : (
    <Screen title={t('directory.profile.title')}>
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={UserRoundX}
            tone="neutral"
            title={t('directory.profile.gone')}>
            {seeOthers}
          </EmptyState>
        }>
        {() => null}
      </Loaded>
    </Screen>
  );
}
