import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

/** Stands above a scale's first question. */
export function ScaleNotice() {
  const {t} = useTranslation();
  return <Banner icon={Clock} text={t('scales.notReadAtOnce')} />;
}
