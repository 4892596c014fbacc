import {fold} from '../core/text';

const TEST = 'TEST-';

/** One a year, and another for test money. */
export const receiptSeriesOf = (year: number, isTest: boolean): string =>
  `${isTest ? TEST : ''}${year}`;

export const receiptNumberOf = (series: string, place: number): string =>
  `${series.startsWith(TEST) ? '' : 'AM-'}${series}-${String(place).padStart(6, '0')}`;

/** A receipt's number in any case, with any separators or words, and with or without its prefix and zeros. */
export function readReceiptNumber(typed: string): string | null {
  const text = fold(typed);
  const [, year, place] =
    /^(20\d\d)0*([1-9]\d{0,8})$/.exec(text.replace(/\D/g, '')) ?? [];
  return year && place
    ? receiptNumberOf(
        receiptSeriesOf(Number(year), text.includes('test')),
        Number(place),
      )
    : null;
}
