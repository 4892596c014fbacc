import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {chargeTimeOf} from '../../../domain/plans/autoPay';
import {payBy, payFrom, type CarePlan} from '../../../domain/plans/plan';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {Text} from '../../components/Text';
import type {Routes} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';

interface PayHourProps {
  plan: CarePlan;
  at: number;
  now: number;
  onPay(checkout: Routes['Checkout']): void;
}

export function PayHour({plan, at, now, onPay}: PayHourProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {date} = format.moment(at, 'short');
  const payable = now >= payFrom(at);

  return (
    <Column>
      {payable && (
        <Button
          icon={CreditCard}
          label={t('plans.pay', {date})}
          onPress={() =>
            onPay({therapistId: plan.therapistId, startAt: at, planId: plan.id})
          }
        />
      )}
      {!chargeTimeOf(plan, at, now) && (
        <Text variant="caption" color="muted" centered>
          {payable
            ? t('plans.payBy', format.moment(payBy(at)))
            : t('plans.payFrom', {
                date,
                from: format.moment(payFrom(at), 'short').date,
              })}
        </Text>
      )}
    </Column>
  );
}
