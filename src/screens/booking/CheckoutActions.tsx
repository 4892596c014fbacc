import {useNavigation} from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button, type ButtonProps} from '../../components/Button';
import {useOnline} from '../../store/store';
import {describeFailure} from '../../utils/toast';
import {HoldCountdown} from './HoldCountdown';
import type {useCheckout} from './useCheckout';

export function CheckoutActions({
  checkout,
}: {
  checkout: ReturnType<typeof useCheckout>;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const {step, refusal, hold, ofPlan, busy, payLabel = ''} = checkout;

  const buttons: Record<typeof step, ButtonProps> = {
    hold: {
      label: t(refusal && !busy ? 'common.retry' : 'booking.hold'),
      onPress: checkout.takeHold,
    },
    pay: {label: payLabel, icon: CreditCard, onPress: checkout.pay},
    holdAgain: {label: t('booking.holdAgain'), onPress: checkout.takeHold},
    otherCard: {
      label: t('booking.otherCard'),
      icon: CreditCard,
      onPress: checkout.payWithOtherCard,
    },
    otherHour: {
      label: t(ofPlan ? 'common.done' : 'booking.otherHour'),
      disabled: false,
      onPress: navigation.goBack,
    },
  };

  return (
    <>
      {online && refusal && !busy && (
        <Banner
          tone={
            step === 'holdAgain' || step === 'otherHour' ? 'warning' : 'danger'
          }
          text={[
            ofPlan && refusal === 'cardDeclined'
              ? t('booking.planDeclined')
              : describeFailure({refusal}),
            ...(step === 'pay' ? [t('booking.neverTwice')] : []),
          ].join(' ')}
        />
      )}
      {step === 'pay' && hold && <HoldCountdown expiresAt={hold.expiresAt} />}
      <Button busy={busy} disabled={!online} {...buttons[step]} />
    </>
  );
}
