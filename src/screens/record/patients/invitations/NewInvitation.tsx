import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createInvitationCall} from '../../../../../domain/record/patients/invitation';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {TextField} from '../../../../components/TextField';
import {useNewInvitation} from './useNewInvitation';
import {useShareInvitation} from './useShareInvitation';

export function NewInvitation({disabled}: {disabled: boolean}) {
  const {t} = useTranslation();
  const share = useShareInvitation();
  const [asking, setAsking] = useState(false);
  const [label, setLabel] = useState('');
  const input = createInvitationCall.input.shape.label.safeParse(label);
  const {create, isLoading, failure} = useNewInvitation(invitation => {
    setAsking(false);
    setLabel('');
    return asking && share(invitation);
  });

  return (
    <>
      <Button
        icon={UserRoundPlus}
        label={t('invitations.new')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('invitations.new')}
        failure={failure}
        confirm={{
          label: t('invitations.create'),
          busy: isLoading,
          onPress: () => input.success && create(input.data),
        }}
        onClose={() => setAsking(false)}>
        <TextField
          label={t('invitations.label')}
          hint={t('invitations.labelHint')}
          error={input.error?.issues[0]?.message}
          autoCapitalize="words"
          autoComplete="off"
          defaultValue={label}
          onChangeText={setLabel}
        />
      </ConfirmSheet>
    </>
  );
}
