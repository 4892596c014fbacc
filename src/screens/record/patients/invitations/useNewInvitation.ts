import {useEffect, useEffectEvent, useState} from 'react';
import type {Invitation} from '../../../../../domain/record/patients/invitation';
import {refusalCodeOf} from '../../../../services/core/backend';
import {drawCode} from '../../../../services/record/patients/drawCode';
import {
  useCreateInvitationMutation,
  useOpenInvitationsQuery,
} from '../../../../store/record/patients';

/** Every try sends the same code, until the reply or the list shows that the invitation was made. */
export function useNewInvitation(onMade: (invitation: Invitation) => unknown) {
  const [code, setCode] = useState(drawCode);
  const [send, {data, error, isLoading, reset}] = useCreateInvitationMutation();
  const listed = useOpenInvitationsQuery().data?.find(({id}) => id === code);
  const made = isLoading ? undefined : (data ?? listed);

  const finish = useEffectEvent((invitation: Invitation) => {
    reset();
    setCode(drawCode());
    onMade(invitation);
  });
  useEffect(() => made && finish(made), [made]);

  async function create(label: string) {
    const outcome = await send({label, code});
    if (refusalCodeOf(outcome.error) === 'invitationUsed') {
      setCode(drawCode());
    }
  }

  return {create, isLoading, failure: made ? undefined : error};
}
