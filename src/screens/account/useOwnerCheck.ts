import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import type {OwnerAnswer} from '../../services/device/confirmOwner';

/** Shows the system's prompt, and keeps the words for an answer that needs explaining. */
export function useOwnerCheck() {
  const {t} = useTranslation();
  const {confirmOwner} = useServices();
  const [last, setLast] = useState<OwnerAnswer | 'asking'>();

  return {
    asking: last === 'asking',
    problem:
      last === 'tooManyTries' || last === 'failed'
        ? t(`lock.${last}`)
        : undefined,
    async ask(): Promise<OwnerAnswer> {
      setLast('asking');
      const answer = await confirmOwner({
        title: t('lock.prompt'),
        cancel: t('common.cancel'),
      });
      setLast(answer);
      return answer;
    },
  };
}
