import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {chargeTimeOf} from '../../../domain/plans/autoPay';
import {
  nextHourOf,
  startOfHour,
  nextUnpaidOf,
  type CarePlan,
} from '../../../domain/plans/plan';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {useSide} from '../../hooks/useUser';
import {useFormat} from '../../hooks/useFormat';
import {ChargeStatus} from './ChargeStatus';
import {ClockShifts} from './ClockShifts';
import {HourTag} from './HourTag';
import {PayHour} from './PayHour';
import {PlanProgress} from './PlanProgress';
import {useRhythm} from './useRhythm';
import {Icon} from '../../components/Icon';

const SHIFT_WARNING_DAYS = 21;

interface PlanCardProps {
  plan: CarePlan;
  now: number;
  /** On one patient's own page, the card leaves out their name. */
  unnamed?: boolean;
}

export const PlanCard = memo(function Plan({
  plan,
  now,
  unnamed,
}: PlanCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const side = useSide();
  const rhythm = useRhythm(plan);
  const {name} = otherParty(plan, plan[`${side}Id`]);
  const proposed = plan.status === 'proposed';
  const next = nextHourOf(plan);
  const unpaid = nextUnpaidOf(plan);
  const open = () => navigation.navigate('CarePlan', {planId: plan.id});
  const title = {
    patient: t(proposed ? 'plans.offered' : 'plans.yours', {name}),
    therapist: unnamed ? t('plans.title') : name,
  }[side];

  return (
    <Card>
      <Touchable onPress={open}>
        <Column gap={12}>
          <Row>
            <Column grow gap={2}>
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted">
                {rhythm}
              </Text>
            </Column>
            <Icon of={ChevronRight} size={20} color={colors.muted} />
          </Row>
          <PlanProgress plan={plan} />
          {side === 'therapist' && next && (
            <Row spread wrap>
              <Text variant="small">
                {t(
                  proposed ? 'plans.starts' : 'plans.next',
                  format.moment(startOfHour(next), 'short'),
                )}
              </Text>
              <HourTag plan={plan} at={next.at} now={now} />
            </Row>
          )}
        </Column>
      </Touchable>
      <ClockShifts plan={plan} now={now} withinDays={SHIFT_WARNING_DAYS} />
      {side === 'patient' && proposed && (
        <Button label={t('plans.seeOffer')} onPress={open} />
      )}
      {side === 'patient' && unpaid !== undefined && (
        <ChargeStatus plan={plan} at={unpaid} now={now} />
      )}
      {side === 'patient' &&
        unpaid !== undefined &&
        !chargeTimeOf(plan, unpaid, now) && (
          <PayHour
            plan={plan}
            at={unpaid}
            now={now}
            onPay={checkout => navigation.navigate('Checkout', checkout)}
          />
        )}
    </Card>
  );
});
