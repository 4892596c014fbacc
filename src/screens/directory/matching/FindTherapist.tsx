import {useNavigation} from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {useHasAnsweredQuery} from '../../../store/directory';
import {useOnline} from '../../../hooks/useOnline';

/** The two ways to a therapist: quiet rows, or buttons where finding one is the next step. */
export function FindTherapist({prominent}: {prominent?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  // Offline with nothing remembered, it leads to Matches, which waits for the server's word.
  const answered = useHasAnsweredQuery().data ?? !online;
  const matchTitle = t(answered ? 'matching.title' : 'matching.start');
  const match = () =>
    navigation.navigate(answered ? 'Matches' : 'Questionnaire');
  const browse = () => navigation.navigate('Browse');

  return prominent ? (
    <Column>
      <Button icon={HeartHandshake} label={matchTitle} onPress={match} />
      <Button
        variant="outline"
        icon={Search}
        label={t('directory.browse.title')}
        onPress={browse}
      />
    </Column>
  ) : (
    <Column gap={12}>
      <ListRow
        icon={HeartHandshake}
        title={matchTitle}
        subtitle={t(answered ? 'matching.reopenHint' : 'matching.startHint')}
        onPress={match}
      />
      <ListRow
        icon={Search}
        title={t('directory.browse.title')}
        subtitle={t('directory.browse.subtitle')}
        onPress={browse}
      />
    </Column>
  );
}
