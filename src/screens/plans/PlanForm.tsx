import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LEAST_SESSIONS, MOST_SESSIONS} from '../../../domain/plans/calls';
import {PAY_BY_HOURS} from '../../../domain/plans/plan';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SelectField} from '../../components/SelectField';
import {Text} from '../../components/Text';
import {usePatient} from '../../hooks/useThreads';
import {useProposePlanMutation} from '../../store/plans';
import {useOnline} from '../../hooks/useOnline';
import {describeFailure, showSuccess} from '../../utils/toast';
import {useCurrentFailure} from '../../hooks/useCurrentFailure';
import {useFormat} from '../../hooks/useFormat';
import {useLateFailure} from '../../hooks/useLateFailure';
import {useLeaveGuard} from '../../components/useLeaveGuard';
import {PriceField} from '../../components/PriceField';
import {DraftDates} from './DraftDates';
import {usePlanDraft, type PlanSetting} from './usePlanDraft';

const RHYTHMS = [1, 2] as const;
const LENGTHS = Array.from(
  {length: MOST_SESSIONS - LEAST_SESSIONS + 1},
  (_, index) => LEAST_SESSIONS + index,
);

export function PlanForm({
  patientId,
  ...setting
}: PlanSetting & {patientId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const patient = usePatient(patientId).data;
  const draft = usePlanDraft(setting);
  const guard = useLeaveGuard(draft.edited, draft.terms, {
    restore: draft.change,
  });
  const [proposePlan, sending] = useProposePlanMutation();
  const run = useLateFailure();
  const [tried, setTried] = useState(false);
  const {terms, change, proposal} = draft;
  const error = useCurrentFailure(sending.error, terms);
  const {priceMinor, currency} = setting.listing;
  const usual = {price: format.money(priceMinor, currency)};

  async function send() {
    setTried(true);
    if (proposal && !(await proposePlan({...proposal, patientId})).error) {
      showSuccess(t('reschedule.done.therapist'));
      guard.leave();
    }
  }

  return (
    <Screen
      title={t('plans.form.title')}
      footer={
        <>
          {tried && !proposal ? (
            <Banner tone="danger" text={t('plans.form.checkPrice')} />
          ) : (
            error && <Banner tone="danger" text={describeFailure(error)} />
          )}
          <Button
            label={t(
              draft.starts.length > 0 ? 'plans.form.send' : 'plans.form.choose',
            )}
            busy={sending.isLoading}
            disabled={!draft.fits || !online}
            onPress={() => run(send)}
          />
        </>
      }>
      {patient && (
        <Text variant="title">
          {t('plans.form.for', {name: patient.patientName})}
        </Text>
      )}
      <Banner text={t('plans.terms.therapist', {hours: PAY_BY_HOURS})} />
      <Field label={t('plans.form.rhythm')}>
        <Row wrap role="radiogroup" aria-label={t('plans.form.rhythm')}>
          {RHYTHMS.map(everyWeeks => (
            <Chip
              key={everyWeeks}
              role="radio"
              label={t(`plans.rhythm.${everyWeeks}`)}
              selected={everyWeeks === terms.everyWeeks}
              onPress={() => change({everyWeeks})}
            />
          ))}
        </Row>
      </Field>
      <SelectField
        label={t('plans.form.sessions')}
        options={LENGTHS.map(value => ({
          value,
          label: t('plans.sessions', {count: value}),
        }))}
        value={terms.sessions}
        onChange={sessions => change({sessions})}
      />
      <PriceField
        label={t('plans.form.price')}
        hint={t('plans.form.priceHint', usual)}
        currency={currency}
        ceiling={{minor: priceMinor, error: t('plans.form.aboveListed', usual)}}
        value={terms.price}
        onChange={price => change({price})}
        invalid={tried && !proposal}
      />
      <DraftDates draft={draft} now={setting.calendar.now} />
      {guard.sheet}
    </Screen>
  );
}
