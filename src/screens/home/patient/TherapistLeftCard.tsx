import {useTranslation} from 'react-i18next';
import type {Thread} from '../../../../domain/messages/thread';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {FindTherapist} from '../../directory/matching/FindTherapist';

export function TherapistLeftCard({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const name = thread.therapistName;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} size={48} />
        <Column grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('messages.unavailable.title', {name})}
          </Text>
        </Column>
      </Row>
      <Text variant="small" color="muted">
        {t('messages.unavailable.text')}
      </Text>
      <FindTherapist />
    </Card>
  );
}
