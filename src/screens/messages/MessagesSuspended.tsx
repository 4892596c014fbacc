import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

/** Stands in place of a suspended therapist's inbox, and of each thread. */
export function MessagesSuspended({title}: {title?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon={CirclePause}
        tone="neutral"
        title={t('messages.suspended.title')}
        text={t('messages.suspended.messages')}>
        <Button
          variant="outline"
          label={t('messages.suspended.toNotes')}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'Patients'}, {pop: true})
          }
        />
      </EmptyState>
    </Screen>
  );
}
