import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {hoursIn, payBy, type CarePlan} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Text} from '../../components/Text';
import {useSkipPlanHourMutation} from '../../store/plans';
import {useSide} from '../../hooks/useUser';
import {showSuccess} from '../../utils/toast';
import {capitalize, useFormat} from '../../hooks/useFormat';
import {ChargeStatus} from './ChargeStatus';
import {PayHour} from './PayHour';

interface HourSheetProps {
  plan: CarePlan;
  at: number;
  now: number;
  onClose(): void;
}

/** What can be done with an unpaid hour. */
export function HourSheet({plan, at, now, onClose}: HourSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const side = useSide();
  const [skipHour, {isLoading, error}] = useSkipPlanHourMutation();
  const {date, time} = format.moment(at);
  const isLast = hoursIn(plan, 'reserved', 'paid').length === 1;

  async function skip() {
    if (!(await skipHour({planId: plan.id, at})).error) {
      showSuccess(t('plans.skip.done'));
    }
  }

  return (
    <ConfirmSheet
      visible
      title={`${capitalize(date)}, ${time}`}
      failure={error}
      confirm={{
        variant: 'outline',
        label: t('plans.skip.action'),
        busy: isLoading,
        onPress: skip,
      }}
      closeLabel={t('plans.keep')}
      onClose={onClose}>
      {side === 'patient' && <ChargeStatus plan={plan} at={at} now={now} />}
      {side === 'patient' ? (
        <PayHour
          plan={plan}
          at={at}
          now={now}
          onPay={checkout => {
            onClose();
            navigation.navigate('Checkout', checkout);
          }}
        />
      ) : (
        <Banner text={t('plans.releasedAt', format.moment(payBy(at)))} />
      )}
      <Text variant="small">
        {t(isLast ? 'plans.skip.last' : 'plans.skip.text', {
          name: otherParty(plan, plan[`${side}Id`]).name,
        })}
      </Text>
    </ConfirmSheet>
  );
}
