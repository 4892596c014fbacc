import CreditCard from 'lucide-react-native/icons/credit-card';
import {useTranslation} from 'react-i18next';
import {autoChargeOf} from '../../../domain/plans/autoPay';
import type {CarePlan} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';
import {usePriceWithEstimate} from './usePriceWithEstimate';

interface ChargeStatusProps {
  plan: CarePlan;
  at: number;
  now: number;
}

/** Tells a patient when an hour pays for itself, or why it did not. */
export function ChargeStatus({plan, at, now}: ChargeStatusProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const price = usePriceWithEstimate(plan.autoPay ? plan : null);
  const charge = autoChargeOf(plan, at, now);

  if (!charge) {
    return null;
  }
  return 'at' in charge ? (
    <Banner
      icon={CreditCard}
      text={t(charge.at > now ? 'autoPay.coming' : 'autoPay.charging', {
        ...format.moment(charge.at),
        session: format.date(at, 'short'),
        price,
      })}
    />
  ) : (
    <Banner tone="warning" text={t(`autoPay.${charge.state}`)} />
  );
}
