import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {showInfo} from '../../utils/toast';

/** Who runs the service, with the ways to their privacy policy, their terms and their inbox. */
export function useOperatorLinks() {
  const {t} = useTranslation();
  const {name, email, privacyPolicyUrl, termsUrl} = useServices().operator;
  const open =
    (address: string, scheme = '') =>
    () =>
      Linking.openURL(scheme + address).catch(() =>
        showInfo(t('operator.cannotOpen', {address})),
      );

  return {
    runBy: t('operator.runBy', {name}),
    links: [
      {
        icon: ShieldCheck,
        title: t('operator.privacyPolicy'),
        onPress: open(privacyPolicyUrl),
      },
      {icon: FileText, title: t('operator.terms'), onPress: open(termsUrl)},
      {
        icon: Mail,
        title: t('operator.contact'),
        detail: email,
        onPress: open(email, 'mailto:'),
      },
    ],
  };
}
