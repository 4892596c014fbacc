import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {IconLine} from '../../../components/IconLine';

export function QueuedLine() {
  const {t} = useTranslation();

  return (
    <IconLine icon={CloudUpload} variant="small" color="muted">
      {t('sealing.queued')}
    </IconLine>
  );
}
