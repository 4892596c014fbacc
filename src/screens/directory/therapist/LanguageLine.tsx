import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../../../domain/core/language';
import {IconLine} from '../../../components/IconLine';

export function LanguageLine({languages}: {languages: Language[]}) {
  const {t} = useTranslation();

  return (
    <IconLine icon={Languages} variant="small" color="muted">
      {languages.map(code => t(`labels.languages.${code}`)).join(' · ')}
    </IconLine>
  );
}
