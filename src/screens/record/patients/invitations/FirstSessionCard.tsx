import {useNavigation} from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOpen, type Thread} from '../../../../../domain/messages/thread';
import {Avatar} from '../../../../components/Avatar';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Column, Row} from '../../../../components/Layout';
import {Text} from '../../../../components/Text';
import {useThreads} from '../../../../hooks/useThreads';

/** The threads that an invitation opened, and in which nothing is booked yet. */
export const useAwaitedThreads = (): Thread[] =>
  useThreads().threads.filter(
    thread => thread.invited && !thread.firstSessionAt && isOpen(thread),
  );

export const FirstSessionCard = memo(function FirstSession({
  thread,
}: {
  thread: Thread;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {therapistId, therapistName} = thread;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={therapistName} size={48} />
        <Column grow gap={0}>
          <Text variant="heading">{therapistName}</Text>
          <Text variant="small" color="muted">
            {t('invitations.youAccepted')}
          </Text>
        </Column>
      </Row>
      <Button
        icon={CalendarHeart}
        label={t('invitations.bookFirst')}
        onPress={() => navigation.navigate('TherapistProfile', {therapistId})}
      />
    </Card>
  );
});
