import {useTranslation} from 'react-i18next';
import {
  pageLinkTo,
  spellCode,
} from '../../../../../domain/record/patients/invitationCode';
import type {Invitation} from '../../../../../domain/record/patients/invitation';
import {useServices} from '../../../../context/ServicesContext';
import {useUser} from '../../../../hooks/useUser';
import {showFailure} from '../../../../utils/toast';
import {useFormat} from '../../../../hooks/useFormat';

/** The message spells the code out too, for someone who reads it on another device. */
export function useShareInvitation() {
  const {t} = useTranslation();
  const format = useFormat();
  const {links, operator} = useServices();
  const {displayName} = useUser();

  return ({id, expiresAt}: Invitation) =>
    links
      .share(
        t('invitations.message', {
          name: displayName,
          code: spellCode(id),
          link: pageLinkTo(id, operator.pagesUrl),
          date: format.date(expiresAt, 'long'),
        }),
      )
      .catch(showFailure);
}
