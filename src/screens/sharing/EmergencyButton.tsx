import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import {CRISIS_HELP} from '../../../domain/crisis/table';
import {ELSEWHERE} from '../../../domain/places';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {useShared, type Pair} from './useShared';

interface EmergencyButtonProps {
  pair: Pair;
  onPress(): void;
}

/** Keeps the patient's country and its emergency number in a therapist's sight. */
export function EmergencyButton({pair, onPress}: EmergencyButtonProps) {
  const {t} = useTranslation();
  const {item} = useShared('emergencyDetails', pair);
  const country = item?.content?.country ?? ELSEWHERE;
  const label =
    country === ELSEWHERE
      ? t('sharing.help.title')
      : t('sharing.help.titleIn', {
          country: t(`terms.countries.${country}`),
          number: CRISIS_HELP[country].emergency[0]?.number,
        });

  return (
    <Row>
      <Chip role="button" icon={Siren} label={label} onPress={onPress} />
    </Row>
  );
}
