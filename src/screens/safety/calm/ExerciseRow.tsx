import {useNavigation} from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {USUAL_BREATHING_MINUTES} from '../../../../domain/safety/calm/breathing';
import {ListRow} from '../../../components/ListRow';

const EXERCISES = {
  breathing: {icon: Wind, route: 'Breathing'},
  grounding: {icon: Footprints, route: 'Grounding'},
} as const;

interface ExerciseRowProps {
  exercise: keyof typeof EXERCISES;
  /** In place of opening it over this screen. */
  onPress?(): void;
}

export function ExerciseRow({exercise, onPress}: ExerciseRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, route} = EXERCISES[exercise];

  return (
    <ListRow
      icon={icon}
      title={t(`calm.${exercise}.title`)}
      subtitle={t(`calm.${exercise}.summary`, {
        minutes: USUAL_BREATHING_MINUTES,
      })}
      onPress={onPress ?? (() => navigation.navigate(route))}
    />
  );
}
