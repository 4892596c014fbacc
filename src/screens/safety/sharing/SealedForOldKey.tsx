import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

/** Stands for what a patient shared before their therapist started a new key. */
export function SealedForOldKey({name}: {name: string}) {
  const {t} = useTranslation();

  return (
    <Banner
      tone="warning"
      icon={Lock}
      text={t('sharing.help.unreadable', {name})}
    />
  );
}
