import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeys} from '../../../hooks/useKeys';
import type {ScreenProps} from '../../../types/routes';
import {KeyGate} from './KeyGate';
import {SaveCode} from './SaveCode';

/** Shows the code or, on a phone that lacks it, asks for it and then returns. */
export function RecoveryCodeScreen({navigation}: ScreenProps<'RecoveryCode'>) {
  const {t} = useTranslation();
  const {status, codeSaved} = useKeys();
  const [cameToEnter] = useState(status === 'needsCode');
  const entered = cameToEnter && codeSaved;

  useEffect(() => {
    if (entered) {
      navigation.goBack();
    }
  }, [entered, navigation]);

  return (
    <KeyGate title={t('sealing.title')}>
      {!entered && (
        <SaveCode onLeave={cameToEnter ? undefined : navigation.goBack} />
      )}
    </KeyGate>
  );
}
