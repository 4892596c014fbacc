import {z} from 'zod';
import {CURRENCIES, type Currency} from './money';
import {
  COUNTRY_CODES,
  ELSEWHERE,
  hasCrisisLinesOnly,
  type Country,
  type Residence,
} from './places';
import {defineCall} from './serverCall';

/** Where the operator can take money and send it. What is stored may be from anywhere, so only new dealings are checked. */
interface Market {
  currencies: Currency[];
  /** Where a patient may live and pay for a session. */
  patientCountries: Residence[];
  /** Where a therapist may have their licence and their bank account. */
  therapistCountries: Country[];
}

const SERVABLE = COUNTRY_CODES.filter(code => !hasCrisisLinesOnly(code));

export const WIDEST_MARKET: Market = {
  currencies: CURRENCIES,
  patientCountries: [...SERVABLE, ELSEWHERE],
  therapistCountries: SERVABLE,
};

/** `all`, or some of the codes with commas between them. */
const someOf = <Code extends string>(codes: Code[]) =>
  z
    .union([
      z.literal('all'),
      z
        .string()
        .transform(text => text.toUpperCase().split(/\s*,\s*/))
        .pipe(z.array(z.enum(codes))),
    ])
    .default('all');

export const marketSettings = {
  CHARGE_CURRENCIES: someOf(WIDEST_MARKET.currencies),
  PATIENT_COUNTRIES: someOf(WIDEST_MARKET.patientCountries),
  THERAPIST_COUNTRIES: someOf(WIDEST_MARKET.therapistCountries),
};

const chosenOf = <Code>(codes: Code[], chosen: Code[] | 'all') =>
  codes.filter(code => chosen === 'all' || chosen.includes(code));

export const marketOf = (
  settings: z.output<z.ZodObject<typeof marketSettings>>,
): Market => ({
  currencies: chosenOf(WIDEST_MARKET.currencies, settings.CHARGE_CURRENCIES),
  patientCountries: chosenOf(
    WIDEST_MARKET.patientCountries,
    settings.PATIENT_COUNTRIES,
  ),
  therapistCountries: chosenOf(
    WIDEST_MARKET.therapistCountries,
    settings.THERAPIST_COUNTRIES,
  ),
});

export type MarketRefusal =
  | 'patientCountryNotServed'
  | 'licenseCountryNotServed'
  | 'bankCountryNotServed'
  | 'currencyNotServed';

/** A listing is one, as is a profile form. */
export interface Dealing {
  patientCountry?: Residence;
  licenseCountry?: Country | null;
  bankCountry?: Country;
  currency?: Currency;
}

const lacks = <Code>(codes: Code[], code: Code | null | undefined) =>
  code && !codes.includes(code);

/** Why a dealing lies outside the market, or null. */
export function marketRefusalOf(
  {currencies, patientCountries, therapistCountries}: Market,
  {patientCountry, licenseCountry, bankCountry, currency}: Dealing,
): MarketRefusal | null {
  if (lacks(patientCountries, patientCountry)) {
    return 'patientCountryNotServed';
  }
  if (lacks(therapistCountries, licenseCountry)) {
    return 'licenseCountryNotServed';
  }
  if (lacks(therapistCountries, bankCountry)) {
    return 'bankCountryNotServed';
  }
  return lacks(currencies, currency) ? 'currencyNotServed' : null;
}

export const readMarketCall = defineCall<Market>()({
  name: 'readMarket',
  roles: 'newcomer',
  input: z.strictObject({}),
});
