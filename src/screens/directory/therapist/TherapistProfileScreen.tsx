import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useMarket} from '../../../hooks/useMarket';
import {useUser} from '../../../hooks/useUser';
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
  const outsideMarket = useMarket().problemWith({
    ...query.currentData,
    patientCountry: useUser().country,
  });
  const book = (startAt: number) =>
    navigation.navigate('Checkout', {therapistId, startAt});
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
      notice={
        <>
          {outsideMarket && <Banner tone="warning" text={outsideMarket} />}
          <ThreadLink therapistId={therapistId} />
        </>
      }
      whenFull={
        <>
          <WaitForHour therapistId={therapistId} />
          {seeOthers}
        </>
      }
      onBook={outsideMarket ? undefined : book}>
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
