import {useTranslation} from 'react-i18next';
import {linkTo, spellCode} from '../../../../domain/patients/invitationCode';
import type {Invitation} from '../../../../domain/patients/invitation';
import {useServices} from '../../../context/ServicesContext';
import {useUser} from '../../../hooks/useUser';
import {showFailure} from '../../../utils/toast';
import {useFormat} from '../../../hooks/useFormat';

/** The message spells the code out too, since a link does nothing on a phone without the app. */
export function useShareInvitation() {
  const {t} = useTranslation();
  const format = useFormat();
  const {links} = useServices();
  const {displayName} = useUser();

  return ({id, expiresAt}: Invitation) =>
    links
      .share(
        t('invitations.message', {
          name: displayName,
          code: spellCode(id),
          link: linkTo(id),
          date: format.date(expiresAt, 'long'),
        }),
      )
      .catch(showFailure);
}
