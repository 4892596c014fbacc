import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';

/** Tells a patient, before they send, that their therapist keeps a copy. */
export function CopyNotice({name}: {name: string}) {
  const {t} = useTranslation();

  return <Banner icon={Lock} text={t('intake.copyKept', {name})} />;
}
