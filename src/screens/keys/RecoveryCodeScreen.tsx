import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../types/routes';
import {KeyGate} from './KeyGate';
import {SaveCode} from './SaveCode';

export function RecoveryCodeScreen({navigation}: ScreenProps<'RecoveryCode'>) {
  const {t} = useTranslation();

  return (
    <KeyGate title={t('keys.title')}>
      <SaveCode onLeave={navigation.goBack} />
    </KeyGate>
  );
}
