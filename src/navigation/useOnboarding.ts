import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppSelector} from '../store/store';

/** Opens a role's first form over its tabs, for someone who has just chosen that role. */
export function useOnboarding(form: 'Questionnaire' | 'ProfileEditor'): void {
  const navigation = useNavigation();
  const justJoined = useAppSelector(state => state.account.justJoined);

  useEffect(() => {
    if (justJoined) {
      navigation.navigate(form);
    }
  }, [justJoined, navigation, form]);
}
