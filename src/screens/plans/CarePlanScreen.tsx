import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../domain/booking/booking';
import {chargeTimeOf} from '../../../domain/plans/autoPay';
import {clashOf} from '../../../domain/plans/commitments';
import {planAsOf} from '../../../domain/plans/lifecycle';
import {
  PAY_BY_HOURS,
  isOffer,
  isOpenPlan,
  nextUnpaidOf,
  shownStatusOf,
  type CarePlan,
} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ClashBanner} from '../../components/ClashBanner';
import {Estimate} from '../../components/Estimate';
import {IconLine} from '../../components/IconLine';
import {Row} from '../../components/Layout';
import {Loaded} from '../../components/Loaded';
import {ProfileHeader} from '../../components/ProfileHeader';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {refusalCodeOf} from '../../services/core/backend';
import {useCommitments} from '../../hooks/useCommitments';
import {useAcceptPlanMutation, usePlanQuery} from '../../store/plans';
import {useSide} from '../../hooks/useUser';
import type {ScreenProps} from '../../types/routes';
import {showFailure, showSuccess} from '../../utils/toast';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {TherapistLink} from '../booking/TherapistLink';
import {AutoPay} from './AutoPay';
import {ClockShifts} from './ClockShifts';
import {EndPlan} from './EndPlan';
import {OfferView} from './OfferView';
import {PayHour} from './PayHour';
import {PlanHours} from './PlanHours';
import {PlanProgress} from './PlanProgress';
import {useOpenPlans} from '../../hooks/useOpenPlans';
import {useRhythm} from './useRhythm';

function Accept({planId, disabled}: {planId: string; disabled: boolean}) {
  const {t} = useTranslation();
  const [accept, {isLoading}] = useAcceptPlanMutation();
  const navigation = useNavigation();

  function refused(failure: unknown) {
    showFailure(failure);
    if (refusalCodeOf(failure) === 'consentMissing' && navigation.isFocused()) {
      navigation.navigate('Consents');
    }
  }

  return (
    <Button
      label={t('plans.accept')}
      busy={isLoading}
      disabled={disabled}
      onPress={() =>
        accept({planId})
          .unwrap()
          .then(() => showSuccess(t('plans.accepted')), refused)
      }
    />
  );
}

function PlanView({plan, now}: {plan: CarePlan; now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const side = useSide();
  const rhythm = useRhythm(plan);
  const {id, patientId, therapistId, status, acceptedAt} = plan;
  const unpaid = nextUnpaidOf(plan);
  const commitments = useCommitments(now);
  const clashAt = (startAt: number) => clashOf(commitments, {startAt, id});
  const clashing = plan.hours.map(({at}) => at).filter(clashAt);
  const [clash] = clashing.map(clashAt);

  const nextStep =
    status === 'proposed' ? (
      <>
        {clash && <ClashBanner clash={clash} />}
        <Accept planId={id} disabled={!!clash} />
      </>
    ) : (
      unpaid !== undefined &&
      !chargeTimeOf(plan, unpaid, now) && (
        <PayHour
          plan={plan}
          at={unpaid}
          now={now}
          onPay={checkout => navigation.navigate('Checkout', checkout)}
        />
      )
    );
  const afterwards =
    side === 'patient' ? (
      <TherapistLink therapistId={therapistId} />
    ) : (
      <Button
        variant="outline"
        label={t('plans.toPatient')}
        onPress={() => navigation.navigate('PatientDetail', {patientId})}
      />
    );

  return (
    <Screen
      title={t('plans.title')}
      hero={
        <ProfileHeader name={otherParty(plan, plan[`${side}Id`]).name}>
          <Row>
            <Tag
              tone={status === 'active' ? 'success' : 'neutral'}
              label={t(`plans.status.${shownStatusOf(plan)}`)}
            />
          </Row>
        </ProfileHeader>
      }
      footer={side === 'patient' && nextStep}>
      <Card>
        <PlanProgress plan={plan} />
        <IconLine icon={Repeat}>{rhythm}</IconLine>
        {!acceptedAt && (
          <IconLine icon={Video}>
            {t('plans.sessions', {count: plan.sessions})}
          </IconLine>
        )}
        <Row wrap>
          <IconLine icon={Wallet}>
            {t('plans.perSession', {
              price: format.money(plan.priceMinor, plan.currency),
            })}
          </IconLine>
          <Estimate of={plan} />
        </Row>
        {status === 'proposed' && (
          <Text variant="small" color="muted">
            {t('plans.answerBy', format.moment(plan.expiresAt))}
          </Text>
        )}
      </Card>
      {status === 'proposed' && (
        <Banner text={t(`plans.terms.${side}`, {hours: PAY_BY_HOURS})} />
      )}
      {side === 'patient' && status === 'active' && (
        <AutoPay plan={plan} now={now} />
      )}
      <ClockShifts plan={plan} now={now} />
      <PlanHours plan={plan} now={now} clashing={clashing} />
      {side === 'therapist' && ['active', 'finished'].includes(status) && (
        <Button
          variant="outline"
          icon={Repeat}
          label={t('plans.continue')}
          onPress={() =>
            navigation.navigate('ProposePlan', {patientId, continues: id})
          }
        />
      )}
      {isOpenPlan(plan) ? <EndPlan plan={plan} /> : afterwards}
    </Screen>
  );
}

export function CarePlanScreen({route}: ScreenProps<'CarePlan'>) {
  const {t} = useTranslation();
  const now = useNow();
  const {planId} = route.params;
  const query = usePlanQuery(planId);
  // The phone keeps its open plans, so one shows at once and offline.
  const {plans, offers} = useOpenPlans(now);
  const known = [...plans, ...offers].find(({id}) => id === planId);
  const plan = query.currentData ?? known;

  if (plan && isOffer(plan)) {
    return <OfferView offer={planAsOf(plan, now)} now={now} />;
  }
  return plan ? (
    <PlanView key={planId} plan={planAsOf(plan, now)} now={now} />
  ) : (
    <Screen title={t('plans.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
