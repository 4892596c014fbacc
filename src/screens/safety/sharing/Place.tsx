import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {EmergencyDetails} from '../../../../domain/safety/sharing';
import {IconLine} from '../../../components/IconLine';

export function Place({address, country}: Omit<EmergencyDetails, 'contact'>) {
  const {t} = useTranslation();

  return (
    <IconLine icon={MapPin} selectable>
      {[address, t(`labels.countries.${country}`)].filter(Boolean).join('\n')}
    </IconLine>
  );
}
