import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileForm} from '../../../../domain/verification/form';
import {
  hasUnsentChanges,
  sameCredentials,
  type TherapistProfile,
} from '../../../../domain/verification/profile';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useRevertProfileMutation} from '../../../store/verification';

interface RevertChangesProps {
  profile: TherapistProfile;
  onReverted(form: ProfileForm): void;
}

/** The way back to the approved profile, from edits that are unsent, waiting or rejected. */
export function RevertChanges({profile, onReverted}: RevertChangesProps) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const [revert, {isLoading, error}] = useRevertProfileMutation();
  const {approved, submitted} = profile;

  const confirm = async () => {
    const {data} = await revert({});
    if (data) {
      onReverted(data);
      setAsking(false);
    }
  };

  if (
    !approved ||
    !submitted ||
    (sameCredentials(approved, submitted) && !hasUnsentChanges(profile))
  ) {
    return null;
  }
  return (
    <>
      <Button
        variant="text"
        label={t('profile.revert.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('profile.revert.title')}
        text={t('profile.revert.text')}
        failure={error}
        onClose={() => setAsking(false)}
        confirm={{
          variant: 'danger',
          label: t('profile.revert.confirm'),
          busy: isLoading,
          onPress: confirm,
        }}
      />
    </>
  );
}
