import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../domain/account/user';
import {
  listingOf,
  presentForm,
  publicListing,
  submittedProfileOf,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useUser} from '../../../hooks/useUser';
import {useOwnProfileQuery} from '../../../store/verification';
import type {ScreenProps} from '../../../types/routes';
import {TherapistProfileView} from '../../directory/therapist/TherapistProfileView';

function unpublishedListing(profile: TherapistProfile, user: User) {
  const submission =
    submittedProfileOf(presentForm(profile, user), profile.documents) ??
    profile.submitted;
  return submission && listingOf(profile.id, submission);
}

/** The patients' own screen, showing the form that opened it, or else what is published, or else what will be. */
export function ProfilePreviewScreen({
  navigation,
  route,
}: ScreenProps<'ProfilePreview'>) {
  const {t} = useTranslation();
  const user = useUser();
  const profile = useOwnProfileQuery();
  const title = t('profile.preview.title');
  const draft = route.params?.draft;
  const published = profile.data && publicListing(profile.data);
  const listing =
    draft ??
    published ??
    (profile.data && unpublishedListing(profile.data, user));
  const edit = () => navigation.navigate('ProfileEditor');

  if (!listing) {
    return (
      <Screen title={title}>
        <Loaded query={profile}>
          {() => (
            <EmptyState
              icon={Eye}
              title={t('profile.preview.empty')}
              text={t('profile.preview.emptyText')}>
              <Button label={t('profile.status.draft.action')} onPress={edit} />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }
  return (
    <TherapistProfileView
      listing={listing}
      title={title}
      notice={
        draft ? (
          <Banner icon={Eye} text={t('profile.preview.draft')} />
        ) : (
          <Banner
            icon={Eye}
            text={t(
              published
                ? 'profile.preview.published'
                : 'profile.preview.hidden',
            )}
            action={{label: t('profile.preview.edit'), onPress: edit}}
          />
        )
      }
      whenFull={
        <Button
          variant="outline"
          label={t('availability.openHours')}
          onPress={() => navigation.navigate('Availability')}
        />
      }
    />
  );
}
