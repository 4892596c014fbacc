import {useTranslation} from 'react-i18next';
import type {Credentials} from '../../../domain/verification/profile';

/** Words someone's training, a line for each entry. */
export function useTrainingText() {
  const {t} = useTranslation();

  return ({training = []}: Credentials): string =>
    training
      .map(({title, school, year}) => `${title} · ${school} · ${year}`)
      .join('\n') || t('background.training.none');
}
