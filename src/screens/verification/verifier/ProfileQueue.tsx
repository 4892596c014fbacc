import {useNavigation} from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import type {TherapistProfile} from '../../../../domain/verification/profile';
import {Avatar} from '../../../components/Avatar';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {ShowMore} from '../../../components/ShowMore';
import type {ProfileShelf} from '../../../services/verification/profile';
import {useProfilesQuery} from '../../../store/profile';
import {useFormat} from '../../../hooks/useFormat';
import {usePaging} from '../../../hooks/usePaging';
import {StatusTag, standingOf} from './StatusTag';

function QueueRow({
  profile,
  list,
  now,
  onPress,
}: {
  profile: TherapistProfile;
  list: ProfileShelf | 'search';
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
  const license = `${t(`terms.countries.${licenseCountry}`)} · ${licenseNumber}`;
  const goesWithoutSaying =
    standingOf(profile) === (list === 'waiting' ? 'pending' : list);
  return (
    <ListRow
      leading={<Avatar name={name} photo={submitted.photo} size={44} />}
      title={name}
      subtitle={
        waitingSince
          ? `${license}\n${format.dayAndTime(waitingSince, now)}`
          : license
      }
      trailing={!goesWithoutSaying && <StatusTag profile={profile} />}
      onPress={onPress}
    />
  );
}

interface ProfileQueueProps {
  shelf: ProfileShelf;
  /** A search, which looks on every shelf. */
  keys: string[];
  now: number;
}

export function ProfileQueue({shelf, keys, now}: ProfileQueueProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = keys.length > 0 ? 'search' : shelf;
  const {count, isFirstPage, pageOf} = usePaging({
    listName: `${shelf}/${keys.join()}`,
  });
  const query = useProfilesQuery({shelf, keys, count});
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
