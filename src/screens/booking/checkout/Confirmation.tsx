import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {trigger} from 'react-native-haptic-feedback';
import {JOIN_EARLY_MINUTES, isFree} from '../../../../domain/booking/booking';
import type {Hold} from '../../../../domain/booking/checkout';
import {durationOf} from '../../../../domain/booking/firstMeeting';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Estimate} from '../../../components/Estimate';
import {Fact} from '../../../components/Fact';
import {IconLine} from '../../../components/IconLine';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useUser} from '../../../hooks/useUser';
import {useFormat} from '../../../hooks/useFormat';
import {SessionFacts} from '../SessionFacts';

interface ConfirmationProps {
  hold: Hold;
  therapistName: string | undefined;
  terms: ReactNode;
}

export function Confirmation({hold, therapistName, terms}: ConfirmationProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {email} = useUser();
  const {push} = useServices();
  const goHome = () =>
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});

  useEffect(() => {
    trigger('notificationSuccess');
    push.register();
  }, [push]);

  return (
    <Screen
      title={t('booking.title')}
      onBack={goHome}
      footer={<Button label={t('booking.goHome')} onPress={goHome} />}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(
          hold.firstMeeting
            ? 'booking.firstMeeting.confirmed'
            : 'booking.confirmed',
        )}
        text={t('sessions.joinOpens', {minutes: JOIN_EARLY_MINUTES})}
      />
      <Card>
        {therapistName ? (
          <IconLine icon={UserRound} variant="strong">
            {therapistName}
          </IconLine>
        ) : null}
        <SessionFacts startAt={hold.startAt} durationMin={durationOf(hold)} />
        <Fact
          total
          label={t(isFree(hold) ? 'booking.total' : 'payments.totalPaid')}
          value={format.price(hold)}>
          <Estimate of={hold} />
        </Fact>
      </Card>
      {terms}
      {!isFree(hold) && (
        <Text variant="small" color="muted" centered>
          {t('booking.receiptTo', {email})}
        </Text>
      )}
    </Screen>
  );
}
