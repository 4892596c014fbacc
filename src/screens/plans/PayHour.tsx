import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {autoChargeOf} from '../../../domain/plans/autoPay';
import {payBy, payFrom, type CarePlan} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {Text} from '../../components/Text';
import type {Routes} from '../../types/routes';
import {useFormat} from '../../hooks/useFormat';

interface PayHourProps {
  plan: CarePlan;
  at: number;
  now: number;
  /** Keeps the button for an hour that would pay for itself. */
  offersEarly?: boolean;
  onPay(checkout: Routes['Checkout']): void;
}

export function PayHour({plan, at, now, offersEarly, onPay}: PayHourProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {date} = format.moment(at, 'short');
  const payable = now >= payFrom(at);
  const charge = autoChargeOf(plan, at, now);
  const paysItself = charge && 'at' in charge;

  return (
    <Column>
      {paysItself ? (
        <Banner
          icon={CreditCard}
          text={t(charge.at > now ? 'autoPay.coming' : 'autoPay.charging', {
            ...format.moment(charge.at),
            session: date,
            price: format.price(plan),
          })}
        />
      ) : (
        charge && <Banner tone="warning" text={t(`autoPay.${charge.state}`)} />
      )}
      {payable && (offersEarly || !paysItself) && (
        <Button
          icon={CreditCard}
          label={t('plans.pay', {date})}
          onPress={() =>
            onPay({therapistId: plan.therapistId, startAt: at, planId: plan.id})
          }
        />
      )}
      {!paysItself && (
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
