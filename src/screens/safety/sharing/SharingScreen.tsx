import {useNavigation} from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {
  hasTherapistLeft,
  isOpen,
  type Thread,
} from '../../../../domain/messages/thread';
import {Avatar} from '../../../components/Avatar';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {SelectField} from '../../../components/SelectField';
import type {ScreenProps} from '../../../types/routes';
import {useThreads} from '../../../hooks/useThreads';
import {KeyChangeNotice} from '../../sealing/keys/KeyChangeNotice';
import {DraftNotice} from '../../sealing/items/DraftNotice';
import {WithThread} from '../../sealing/items/WithThread';
import {MoodSharing} from './MoodSharing';
import {Place} from './Place';
import {SharedPart} from './SharedPart';
import {useShared} from './useShared';

function DetailsSharing({thread}: {thread: Thread}) {
  const navigation = useNavigation();
  const shared = useShared('emergencyDetails', thread);
  const details = shared.item?.content;
  const edit = () =>
    navigation.navigate('EmergencyDetails', {threadId: thread.id});

  return (
    <SharedPart thread={thread} shared={shared} onGive={edit}>
      <DraftNotice
        list={shared.list}
        onOpen={(_, draftId) =>
          navigation.navigate('EmergencyDetails', {
            threadId: thread.id,
            draftId,
          })
        }
      />
      {details && (
        <Card>
          <Place {...details} />
          {details.contact && (
            <IconLine icon={Phone}>
              {`${details.contact.name}\n${details.contact.number}`}
            </IconLine>
          )}
        </Card>
      )}
    </SharedPart>
  );
}

function SharingClosed({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return hasTherapistLeft(thread) ? (
    <Banner
      tone="neutral"
      text={t('messages.unavailable.sharing', {name: thread.therapistName})}
      action={{
        label: t('messages.closed.findAnother'),
        onPress: () => navigation.navigate('Browse'),
      }}
    />
  ) : (
    <Banner tone="neutral" text={t('sharing.closed')} />
  );
}

export function SharingScreen({navigation, route}: ScreenProps<'Sharing'>) {
  const {t} = useTranslation();
  const therapists = useThreads().threads.map(({id, therapistName}) => ({
    value: id,
    label: therapistName,
  }));

  return (
    <WithThread {...route.params} title={t('sharing.title')}>
      {thread => {
        const {therapistId: id, therapistName: name} = thread;
        return (
          <Screen title={t('sharing.title')}>
            {therapists.length > 1 ? (
              <SelectField
                label={t('sharing.with')}
                hint={t('sharing.private')}
                options={therapists}
                value={thread.id}
                onChange={threadId => navigation.setParams({threadId})}
              />
            ) : (
              <ListRow
                leading={<Avatar name={name} size={48} />}
                title={name}
                subtitle={t('sharing.private')}
              />
            )}
            {isOpen(thread) ? (
              <KeyChangeNotice peer={{id, name}} />
            ) : (
              <SharingClosed thread={thread} />
            )}
            <DetailsSharing thread={thread} />
            <MoodSharing thread={thread} />
            <IconLine icon={LockKeyhole} variant="small" color="muted">
              {t('sharing.neverShared')}
            </IconLine>
          </Screen>
        );
      }}
    </WithThread>
  );
}
