import {useTranslation} from 'react-i18next';
import {percentOf, type Currency} from '../../domain/core/money';
import {priceRange, readSessionPrice} from '../../domain/directory/price';
import {Card} from './Card';
import {Fact} from './Fact';
import {TextField} from './TextField';
import {usePlatformFeeQuery} from '../store/verification';
import {useFormat} from '../hooks/useFormat';

interface PriceFieldProps {
  label: string;
  hint?: string;
  currency: Currency;
  /** A limit below what a card can be charged, and what to say past it. */
  ceiling?: {minor: number; error: string};
  value: string;
  onChange(text: string): void;
  /** Whether to say what is wrong with it yet. */
  invalid: boolean;
}

/** A session's price as people type it, with what was understood and what the therapist keeps. */
export function PriceField({
  currency,
  ceiling,
  onChange,
  invalid,
  ...field
}: PriceFieldProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const fee = usePlatformFeeQuery({}).data;
  const {least, most} = priceRange(currency);
  const reading = readSessionPrice(field.value, currency, ceiling?.minor);
  const money = (minor: number) => format.money(minor, currency);

  return (
    <>
      <TextField
        {...field}
        inputMode="decimal"
        onChangeText={onChange}
        error={
          invalid && typeof reading === 'string'
            ? (reading === 'tooHigh' && ceiling?.error) ||
              t(`profile.priceProblems.${reading}`, {
                currency,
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
    </>
  );
}
