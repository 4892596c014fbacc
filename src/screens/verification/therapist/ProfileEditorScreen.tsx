import {useTranslation} from 'react-i18next';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {
  useOwnProfileQuery,
  useUnsentDraftQuery,
} from '../../../store/verification';
import {ProfileEditor} from './ProfileEditor';

export function ProfileEditorScreen() {
  const {t} = useTranslation();
  const profile = useOwnProfileQuery();
  const unsent = useUnsentDraftQuery();

  return profile.data && !unsent.isLoading ? (
    <ProfileEditor profile={profile.data} unsent={unsent.data ?? null} />
  ) : (
    <Screen title={t('profile.title')}>
      <Loaded query={profile}>{() => null}</Loaded>
    </Screen>
  );
}
