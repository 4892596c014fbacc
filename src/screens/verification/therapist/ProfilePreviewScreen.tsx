import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {
  listingOf,
  publicListing,
  submissionOf,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useOwnProfileQuery} from '../../../store/verification';
import type {ScreenProps} from '../../../types/routes';
import {TherapistProfileView} from '../../directory/therapist/TherapistProfileView';

function unpublishedListing({
  id,
  draft,
  documents,
  submitted,
}: TherapistProfile) {
  const submission = (draft && submissionOf(draft, documents)) ?? submitted;
  return submission && listingOf(id, submission);
}

/** The patients' own screen, showing the form that opened it, or else what is published, or else what will be. */
export function ProfilePreviewScreen({
  navigation,
  route,
}: ScreenProps<'ProfilePreview'>) {
  const {t} = useTranslation();
  const profile = useOwnProfileQuery();
  const title = t('profile.preview.title');
  const draft = route.params?.draft;
  const published = profile.data && publicListing(profile.data);
  const listing =
    draft ?? published ?? (profile.data && unpublishedListing(profile.data));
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
