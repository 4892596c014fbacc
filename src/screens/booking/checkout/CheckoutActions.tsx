import {useNavigation} from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isFree} from '../../../../domain/booking/booking';
import {SECOND} from '../../../../domain/core/time';
import {Banner} from '../../../components/Banner';
import {Button, type ButtonProps} from '../../../components/Button';
import {useOnline} from '../../../hooks/useOnline';
import {describeFailure} from '../../../utils/toast';
import {textVariantOf} from '../../../utils/textVariant';
import {HoldCountdown} from './HoldCountdown';
import type {useCheckout} from './useCheckout';
import {serverNow} from '../../../services/core/clock';

type Checkout = ReturnType<typeof useCheckout>;

function Refused({checkout}: {checkout: Checkout}) {
  const {t} = useTranslation();
  const {step, refusal, hold, ofPlan} = checkout;
  const [refusedAt] = useState(serverNow);
  const free = hold && isFree(hold);

  function explain() {
    if (ofPlan && refusal === 'cardDeclined') {
      return t('booking.planDeclined');
    }
    // Another screen or phone gave it up while this one still counted down.
    const hadTimeLeft = hold && hold.expiresAt - refusedAt > 5 * SECOND;
    return (hadTimeLeft || free) && refusal === 'holdExpired'
      ? t('booking.holdReleased')
      : describeFailure({refusal});
  }

  return (
    <Banner
      tone={
        ['holdAgain', 'otherHour', 'leave'].includes(step)
          ? 'warning'
          : 'danger'
      }
      text={[
        explain(),
        ...(step === 'pay' && !free ? [t('booking.neverTwice')] : []),
      ].join(' ')}
    />
  );
}

interface CheckoutActionsProps {
  checkout: Checkout;
  /** Shown beside any button that leads to a charge. */
  warning: ReactNode;
}

export function CheckoutActions({checkout, warning}: CheckoutActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const {step, refusal, hold, ofPlan, busy, payLabel = ''} = checkout;

  if (step === 'confirmed' || step === 'otherTherapist') {
    return null;
  }
  const wording = textVariantOf(hold ?? {});
  const leave = {
    label: t('common.done'),
    disabled: false,
    onPress: navigation.goBack,
  };
  const buttons: Record<typeof step, ButtonProps> = {
    hold: {
      label: t(refusal && !busy ? 'common.retry' : 'booking.hold'),
      onPress: checkout.takeHold,
    },
    pay:
      hold && isFree(hold)
        ? {label: t('booking.confirmFree'), onPress: checkout.pay}
        : {label: payLabel, icon: CreditCard, onPress: checkout.pay},
    confirming: {
      label: t('booking.confirming.check', wording),
      variant: 'outline',
      onPress: checkout.askForResult,
    },
    holdAgain: {label: t('booking.holdAgain'), onPress: checkout.takeHold},
    otherCard: {
      label: checkout.cards.paying ? payLabel : t('booking.otherCard'),
      icon: CreditCard,
      onPress: checkout.payWithOtherCard,
    },
    otherHour: ofPlan ? leave : {...leave, label: t('booking.otherHour')},
    leave,
  };

  return (
    <>
      {online && refusal && !busy && <Refused checkout={checkout} />}
      {step === 'confirming' && (
        <Banner
          icon={Hourglass}
          text={t(
            `booking.confirming.${online ? 'online' : 'offline'}`,
            wording,
          )}
        />
      )}
      {(step === 'pay' || step === 'otherCard') && warning}
      {step === 'pay' && hold && <HoldCountdown expiresAt={hold.expiresAt} />}
      <Button busy={busy} disabled={!online} {...buttons[step]} />
    </>
  );
}
