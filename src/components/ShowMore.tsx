import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from './Button';

/** Ends a list that has another page. */
export function ShowMore({onPress}: Pick<ButtonProps, 'onPress'>) {
  const {t} = useTranslation();
  return (
    <Button variant="text" label={t('common.showMore')} onPress={onPress} />
  );
}
