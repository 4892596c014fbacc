import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {isBlocked} from '../../../../domain/messages/thread';
import type {WantedSlot} from '../../../../domain/booking/checkout';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Screen} from '../../../components/Screen';
import {useThreads} from '../../../hooks/useThreads';
import {useMarket} from '../../../hooks/useMarket';
import {useUser} from '../../../hooks/useUser';
import {useListingQuery} from '../../../store/directory';
import type {ScreenProps} from '../../../types/routes';
import {BlockedBanner} from '../../support/BlockedBanner';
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
  const book = (slot: WantedSlot) => navigation.navigate('Checkout', slot);
  const thread = useThreads().threads.find(
    found => found.therapistId === therapistId,
  );
  const seeOthers = (
    <Button
      variant="outline"
      label={t('directory.profile.seeOthers')}
      onPress={() => navigation.popTo('Browse')}
    />
  );

  if (query.currentData && thread && isBlocked(thread)) {
    const {name, photo} = query.currentData;
    return (
      <Screen
        title={t('directory.profile.title')}
        hero={<ProfileHeader name={name} photo={photo} />}>
        <BlockedBanner thread={thread} />
        {seeOthers}
        <ReportProfile listing={query.currentData} />
      </Screen>
    );
  }
  return query.currentData ? (
    <TherapistProfileView
      key={therapistId}
      listing={query.currentData}
      notice={
        <>
          {outsideMarket && <Banner tone="warning" text={outsideMarket} />}
          {thread && <ThreadLink thread={thread} />}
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
