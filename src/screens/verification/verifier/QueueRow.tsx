import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TherapistProfile} from '../../../../domain/verification/profile';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {useFormat} from '../../../hooks/useFormat';
import {ReviewStatusTag, reviewStatusOf} from '../ReviewStatusTag';

interface QueueRowProps {
  profile: TherapistProfile;
  /** The tab that lists it, or `search`. */
  list: string;
  now: number;
}

export const QueueRow = memo(function Queued({
  profile,
  list,
  now,
}: QueueRowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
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
      onPress={() => navigation.navigate('Review', {therapistId: profile.id})}
    />
  );
});
