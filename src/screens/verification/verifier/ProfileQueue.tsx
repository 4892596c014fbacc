import {useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import type {TherapistProfile} from '../../../../domain/verification/profile';
import {Avatar} from '../../../components/Avatar';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {ShowMore} from '../../../components/ShowMore';
import type {ProfileTab} from '../../../services/verification/profile';
import {useProfilesQuery} from '../../../store/verification';
import {useFormat} from '../../../hooks/useFormat';
import {usePaging} from '../../../hooks/usePaging';
import {ReviewStatusTag, reviewStatusOf} from './ReviewStatusTag';

function QueueRow({
  profile,
  list,
  now,
  onPress,
}: {
  profile: TherapistProfile;
  list: ProfileTab | 'search';
  now: number;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {submitted, approved, waitingSince} = profile;

  if (!submitted) {
    return null;
  }
  const {name, licenseCountry, licenseNumber} = approved ?? submitted;
  const license = `${t(`labels.countries.${licenseCountry}`)} · ${licenseNumber}`;
  const goesWithoutSaying =
    reviewStatusOf(profile) === (list === 'waiting' ? 'pending' : list);
  return (
    <ListRow
      leading={<Avatar name={name} photo={submitted.photo} size={44} />}
      title={name}
      subtitle={
        waitingSince
          ? `${license}\n${format.dayAndTime(waitingSince, now)}`
          : license
      }
      trailing={!goesWithoutSaying && <ReviewStatusTag profile={profile} />}
      onPress={onPress}
    />
  );
}

interface ProfileQueueProps {
  tab: ProfileTab;
  /** A search, which looks on every tab. */
  keys: string[];
  now: number;
}

export function ProfileQueue({tab, keys, now}: ProfileQueueProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = keys.length > 0 ? 'search' : tab;
  const {count, isFirstPage, pageOf} = usePaging({
    listName: `${tab}/${keys.join()}`,
  });
  const query = useProfilesQuery({tab, keys, count});
  const {items, more} = pageOf(query);

  return (
    <Loaded
      // Only a longer page of the same list may show the last one while it loads.
      query={{...query, data: isFirstPage ? query.currentData : query.data}}
      empty={
        <EmptyState
          icon={Inbox}
          title={t(`review.empty.${list}.title`)}
          text={t(`review.empty.${list}.text`)}
        />
      }>
      {() => (
        <>
          {items.map(profile => (
            <QueueRow
              key={profile.id}
              profile={profile}
              list={list}
              now={now}
              onPress={() =>
                navigation.navigate('Review', {therapistId: profile.id})
              }
            />
          ))}
          <ShowMore {...more} />
        </>
      )}
    </Loaded>
  );
}
