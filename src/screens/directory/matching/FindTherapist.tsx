import {useNavigation} from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Search from 'lucide-react-native/icons/search';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {useHasAnsweredQuery} from '../../../store/directory';
import {useOnline} from '../../../hooks/useOnline';

/** The two ways to a therapist, each as a row's props. */
export function useWaysToTherapist() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  // Offline with nothing remembered, it leads to Matches, which waits for the server's word.
  const answered = useHasAnsweredQuery().data ?? !online;

  return [
    {
      icon: HeartHandshake,
      title: t(answered ? 'matching.title' : 'matching.start'),
      subtitle: t(answered ? 'matching.reopenHint' : 'matching.startHint'),
      onPress: () =>
        navigation.navigate(answered ? 'Matches' : 'Questionnaire'),
    },
    {
      icon: Search,
      title: t('directory.browse.title'),
      subtitle: t('directory.browse.subtitle'),
      onPress: () => navigation.navigate('Browse'),
    },
  ];
}

/** Both ways as buttons, for where finding a therapist is the next step. */
export const FindTherapist = memo(function Find() {
  return (
    <Column>
      {useWaysToTherapist().map(({icon, title, onPress}, at) => (
        <Button
          key={at}
          variant={at > 0 ? 'outline' : undefined}
          icon={icon}
          label={title}
          onPress={onPress}
        />
      ))}
    </Column>
  );
});
