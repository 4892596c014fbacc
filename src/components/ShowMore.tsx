import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from './Button';

/** Ends a list that has another page. With no `onPress` it draws nothing. */
export function ShowMore({
  onPress,
  ...button
}: Partial<Pick<ButtonProps, 'onPress' | 'busy' | 'disabled' | 'label'>>) {
  const {t} = useTranslation();

  return onPress ? (
    <Button
      variant="text"
      label={t('common.showMore')}
      onPress={onPress}
      {...button}
    />
  ) : null;
}
