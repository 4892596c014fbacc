import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SESSION_MINUTES} from '../../../domain/booking/booking';
import {CURRENCIES, percentOf} from '../../../domain/money';
import {priceRange, readSessionPrice} from '../../../domain/therapist/price';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {Field} from '../../components/Field';
import {SelectField} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {TimeZoneField} from '../../components/TimeZoneField';
import {
  useAvailabilityQuery,
  useSaveTimezoneMutation,
} from '../../store/availability';
import {usePlatformFeeQuery} from '../../store/profile';
import {useUser} from '../../store/store';
import {describeFailure} from '../../utils/toast';
import {useFormat} from '../../utils/useFormat';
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
  const format = useFormat();
  const fee = usePlatformFeeQuery({}).data;
  const currency = useController({control, name: 'currency'}).field;
  const price = useController({control, name: 'price'});
  const reading = readSessionPrice(price.field.value, currency.value);
  const money = (minor: number) => format.money(minor, currency.value);
  const {least, most} = priceRange(currency.value);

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
      <TextField
        label={t('profile.price.price', {minutes: SESSION_MINUTES})}
        inputMode="decimal"
        value={price.field.value}
        onChangeText={price.field.onChange}
        error={
          price.fieldState.invalid && typeof reading === 'string'
            ? t(`profile.priceProblems.${reading}`, {
                currency: currency.value,
                least: money(least),
                most: money(most),
              })
            : undefined
        }
      />
      {typeof reading === 'number' && (
        <Card role="status">
          <Fact label={t('profile.price.patientPays')} value={money(reading)} />
          {fee && (
            <>
              <Fact
                label={t('profile.price.fee', {
                  percent: fee.percent.toLocaleString(format.language),
                })}
                value={`−${money(percentOf(reading, fee.percent))}`}
              />
              <Fact
                total
                label={t('profile.price.youKeep')}
                value={money(reading - percentOf(reading, fee.percent))}
              />
            </>
          )}
        </Card>
      )}
      <HoursZone />
    </>
  );
}
