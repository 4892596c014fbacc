import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SESSION_MINUTES} from '../../../../domain/booking/booking';
import {CURRENCIES} from '../../../../domain/core/money';
import {Field} from '../../../components/Field';
import {SelectField} from '../../../components/SelectField';
import {TimeZoneField} from '../../../components/TimeZoneField';
import {useAvailabilityQuery} from '../../../store/scheduling';
import {useMarket} from '../../../hooks/useMarket';
import {useUser} from '../../../hooks/useUser';
import {describeFailure} from '../../../utils/toast';
import {PriceField} from '../../../components/PriceField';
import type {StepProps} from './steps';
import type {ZoneSave} from './useZoneSave';

function HoursZone({saving, failure, save}: ZoneSave) {
  const {t} = useTranslation();
  const user = useUser();
  const {timezone} = useAvailabilityQuery().data ?? user;

  return (
    <Field
      hint={t('profile.price.zoneHint')}
      error={failure && describeFailure(failure)}>
      <TimeZoneField value={saving ?? timezone} onChange={save} />
    </Field>
  );
}

export function PriceStep({control, zone}: StepProps & {zone: ZoneSave}) {
  const {t} = useTranslation();
  const currency = useController({control, name: 'currency'}).field;
  const price = useController({control, name: 'price'});
  const market = useMarket();
  const offered = CURRENCIES.filter(
    value => value === currency.value || market.currencies.includes(value),
  );

  return (
    <>
      <SelectField
        label={t('profile.price.currency')}
        options={offered.map(value => ({
          value,
          label: `${value} · ${t(`profile.currencies.${value}`)}`,
        }))}
        value={currency.value}
        onChange={currency.onChange}
        error={market.problemWith({currency: currency.value})}
      />
      <PriceField
        label={t('profile.price.price', {minutes: SESSION_MINUTES})}
        currency={currency.value}
        value={price.field.value}
        onChange={price.field.onChange}
        invalid={price.fieldState.invalid}
      />
      <HoursZone {...zone} />
    </>
  );
}
