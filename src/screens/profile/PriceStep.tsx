import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SESSION_MINUTES} from '../../../domain/booking/booking';
import {CURRENCIES} from '../../../domain/money';
import {Field} from '../../components/Field';
import {SelectField} from '../../components/SelectField';
import {TimeZoneField} from '../../components/TimeZoneField';
import {
  useAvailabilityQuery,
  useSaveTimezoneMutation,
} from '../../store/availability';
import {useUser} from '../../store/store';
import {describeFailure} from '../../utils/toast';
import {PriceField} from './PriceField';
import type {StepProps} from './steps';

/** The zone belongs to the therapist's hours, so it is saved there at once and is no part of the draft. */
function HoursZone() {
  const {t} = useTranslation();
  const user = useUser();
  const {timezone} = useAvailabilityQuery().data ?? user;
  const [saveTimezone, {error, isLoading, originalArgs}] =
    useSaveTimezoneMutation();

  return (
    <Field
      hint={t('profile.price.zoneHint')}
      error={error && describeFailure(error)}>
      <TimeZoneField
        value={(isLoading && originalArgs) || timezone}
        onChange={saveTimezone}
      />
    </Field>
  );
}

export function PriceStep({control}: StepProps) {
  const {t} = useTranslation();
  const currency = useController({control, name: 'currency'}).field;
  const price = useController({control, name: 'price'});

  return (
    <>
      <SelectField
        label={t('profile.price.currency')}
        options={CURRENCIES.map(value => ({
          value,
          label: `${value} · ${t(`profile.currencies.${value}`)}`,
        }))}
        value={currency.value}
        onChange={currency.onChange}
      />
      <PriceField
        label={t('profile.price.price', {minutes: SESSION_MINUTES})}
        currency={currency.value}
        value={price.field.value}
        onChange={price.field.onChange}
        invalid={price.fieldState.invalid}
      />
      <HoursZone />
    </>
  );
}
