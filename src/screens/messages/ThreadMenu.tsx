import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  hasTherapistLeft,
  isBlocked,
  type Thread,
} from '../../../domain/messages/thread';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {CloseSheet} from './CloseSheet';
import {ReportSheet} from '../directory/therapist/ReportSheet';

/** What a patient can do about a thread, from its header. */
export function ThreadMenu({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'close' | 'report'>();
  const {therapistId, therapistName} = thread;
  const hide = () => setSheet(undefined);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        color="onBar"
        label={t('messages.options')}
        onPress={() => {
          Keyboard.dismiss();
          setSheet('menu');
        }}
      />
      <Sheet visible={sheet === 'menu'} title={therapistName} onClose={hide}>
        {!hasTherapistLeft(thread) && (
          <Button
            variant="outline"
            icon={UserRound}
            label={t('messages.viewProfile')}
            onPress={() => {
              hide();
              navigation.navigate('TherapistProfile', {therapistId});
            }}
          />
        )}
        <Button
          variant="outline"
          icon={Share2}
          label={t('sharing.title')}
          onPress={() => {
            hide();
            navigation.navigate('Sharing', {threadId: thread.id});
          }}
        />
        {thread.endedAt === undefined && !isBlocked(thread) && (
          <Button
            variant="outline"
            icon={MessageCircleOff}
            label={t('messages.close.action')}
            onPress={() => setSheet('close')}
          />
        )}
        <Button
          variant="text"
          icon={Flag}
          label={t('reports.action')}
          onPress={() => setSheet('report')}
        />
      </Sheet>
      {sheet === 'close' && <CloseSheet thread={thread} onClose={hide} />}
      {sheet === 'report' && (
        <ReportSheet
          therapist={{id: therapistId, name: therapistName}}
          onClose={hide}
        />
      )}
    </>
  );
}
