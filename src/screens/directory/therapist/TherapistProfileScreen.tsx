import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {isBlocked} from '../../../../domain/messages/thread';
import type {WantedSlot} from '../../../../domain/booking/checkout';
import {ProfileHeader} from '../../../components/ProfileHeader';
import {Screen} from '../../../components/Screen';
import {useThreads} from '../../../hooks/useThreads';
import {useMarket} from '../../../hooks/useMarket';
import {useUser} from '../../../hooks/useUser';
import {useListingQuery, useQuestionnaireQuery} from '../../../store/directory';
import type {ScreenProps} from '../../../types/routes';
import {BlockedBanner} from '../../support/cases/BlockedBanner';
import {NoProfile, SeeOthers} from './NoProfile';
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
  const language = useQuestionnaireQuery().data?.answers.language;

  if (query.currentData && thread && isBlocked(thread)) {
    const {name, photo} = query.currentData;
    return (
      <Screen
        title={t('directory.profile.title')}
        hero={<ProfileHeader name={name} photo={photo} />}>
        <BlockedBanner thread={thread} />
        <SeeOthers />
        <ReportProfile listing={query.currentData} />
      </Screen>
    );
  }
  return query.currentData ? (
    <TherapistProfileView
      key={therapistId}
      listing={query.currentData}
      language={language}
      notice={
        <>
          {outsideMarket && <Banner tone="warning" text={outsideMarket} />}
          {thread && <ThreadLink thread={thread} />}
        </>
      }
      whenFull={
        <>
          <WaitForHour therapistId={therapistId} />
          <SeeOthers />
        </>
      }
      onBook={outsideMarket ? undefined : book}>
      <ReportProfile listing={query.currentData} />
    </TherapistProfileView>
  ) : (
    <NoProfile query={query} />
  );
}
