import {useTranslation} from 'react-i18next';
import {useOptionalUser} from '../../../hooks/useUser';

/** Says where the team's reply will be, and whether a notice will tell of it. */
export function useReplyPlace(): string {
  const {t} = useTranslation();
  const user = useOptionalUser();
  const account = user?.deletedAt ? 'closed' : 'account';

  return t(`help.replyPlace.${user ? account : 'visitor'}`);
}
