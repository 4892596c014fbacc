import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {dialLink} from '../../../domain/safety/crisisLines/lines';
import {Banner} from '../Banner';

/** Opens the dialler. The caller draws `failure`, which asks for the number to be dialled by hand. */
export function useDial() {
  const {t} = useTranslation();
  const [failed, setFailed] = useState<string>();

  return {
    dial: (number: string) =>
      Linking.openURL(dialLink(number)).catch(() => setFailed(number)),
    failure: failed ? (
      <Banner tone="warning" text={t('crisis.dialByHand', {number: failed})} />
    ) : null,
  };
}
