import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {openAddress} from '../../utils/openAddress';

/** Who runs the service, with the ways to their privacy policy, their terms and their inbox. */
export function useOperatorLinks() {
  const {t} = useTranslation();
  const {name, email, privacyPolicyUrl, termsUrl} = useServices().operator;

  return {
    runBy: t('operator.runBy', {name}),
    links: [
      {
        icon: ShieldCheck,
        title: t('operator.privacyPolicy'),
        onPress: () => openAddress(privacyPolicyUrl),
      },
      {
        icon: FileText,
        title: t('operator.terms'),
        onPress: () => openAddress(termsUrl),
      },
      {
        icon: Mail,
        title: t('operator.contact'),
        detail: email,
        onPress: () => openAddress(email, 'mailto:'),
      },
    ],
  };
}
