import Ticket from 'lucide-react-native/icons/ticket';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  linkTo,
  readInvitationCode,
} from '../../domain/record/patients/invitationCode';
import {Banner} from './Banner';
import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';
import {TextField} from './TextField';
import {useOptionalUser} from '../hooks/useUser';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {invitationArrived} from '../store/invitationSlice';

/** The way in for a typed or pasted code. Before there is an account, it also says that one is waiting. */
export const InvitationPrompt = memo(function Prompt({
  label,
}: {
  label?: string;
}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useOptionalUser();
  const waiting = useAppSelector(state => state.invitation.link);
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const reading = readInvitationCode(typed);
  const error =
    tried && 'problem' in reading
      ? t(`invitations.problems.${reading.problem}`, {replace: reading})
      : undefined;

  function submit() {
    if ('problem' in reading) {
      setTried(true);
    } else {
      setAsking(false);
      setTyped('');
      dispatch(invitationArrived(linkTo(reading.code)));
    }
  }

  if (waiting && !user) {
    return <Banner icon={Ticket} text={t('invitations.waiting')} />;
  }
  return (
    <>
      <Button
        variant="text"
        icon={Ticket}
        label={label ?? t('invitations.have')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('invitations.yours')}
        confirm={{label: t('invitations.useCode'), onPress: submit}}
        onClose={() => setAsking(false)}>
        <TextField
          autoFocus
          label={t('invitations.code')}
          hint={t('invitations.codeHint')}
          placeholder="XXXX-XXXX-XXXX"
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          defaultValue={typed}
          onChangeText={text => {
            setTyped(text);
            setTried(false);
          }}
          onSubmitEditing={submit}
        />
      </ConfirmSheet>
    </>
  );
});
