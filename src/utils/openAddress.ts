import {Linking} from 'react-native';
import {i18n} from '../i18n';
import {showInfo} from './toast';

/** Opens it in another app, or else shows it to be copied. */
export const openAddress = (address: string, scheme = ''): Promise<void> =>
  Linking.openURL(scheme + address).catch(() =>
    showInfo(i18n.t('operator.cannotOpen', {address})),
  );
