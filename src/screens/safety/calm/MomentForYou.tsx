import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {USUAL_BREATHING_MINUTES} from '../../../../domain/safety/calm/breathing';
import {SeaCard} from '../../../components/SeaCard';
import {Section} from '../../../components/Section';
import {ExerciseRow} from './ExerciseRow';

/** The two exercises, on a patient's Home. */
export const MomentForYou = memo(function Moment() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('calm.moment')}>
      <SeaCard
        title={t('calm.breathing.title')}
        text={t('calm.breathing.summary', {minutes: USUAL_BREATHING_MINUTES})}
        onPress={() => navigation.navigate('Breathing')}
      />
      <ExerciseRow exercise="grounding" />
    </Section>
  );
});
