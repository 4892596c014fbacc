import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppSelector} from '../../store/store';

/** Opens the questionnaire over the tabs for a patient who has just chosen their role. */
export function useFirstQuestionnaire(): void {
  const navigation = useNavigation();
  const justJoined = useAppSelector(state => state.account.justJoined);

  useEffect(() => {
    if (justJoined) {
      navigation.navigate('Questionnaire');
    }
  }, [justJoined, navigation]);
}
