import Papa from 'papaparse';
import {CURRENCIES, type Currency} from '../../../../domain/core/money';
import {fold} from '../../../../domain/core/text';
import type {Rates} from '../../../../domain/directory/rates';

const CURRENCY_HEADING = /^(currency|code|moneda|divisa|moeda|codigo)\b/;
const RATE_HEADING = /^(rate|tasa|taxa|cambio|tipo de cambio|cotacao)\b/;

/** Plain, or in groups of three by the other mark. A narrow column saves `4E+03`. */
const NUMBER_BY_DECIMAL_MARK = {
  '.': /^(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?(e[+-]?\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?(e[+-]?\d+)?$/,
};
const MARKS = ['.', ','] as const;
type Mark = (typeof MARKS)[number];

interface Line {
  number: number;
  currency: Currency;
  figure: string;
}

const currencyIn = (cell = '') =>
  CURRENCIES.find(code => code === cell.toUpperCase());

const marksOf = ({figure}: Line) =>
  MARKS.filter(mark => NUMBER_BY_DECIMAL_MARK[mark].test(figure));

const problem = ({number, currency}: Line, words: string) =>
  new Error(`Line ${number}, ${currency}: ${words}`);

/** Decimal commas and titles mislead Papa's own guess, so the delimiter is the one that sets the most currencies apart. */
function rowsOf(text: string): string[][] {
  const found = (rows: string[][]) => rows.flat().filter(currencyIn).length;
  return [',', ';', '\t', '|']
    .map(delimiter =>
      Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {delimiter}).data.map(
        row => row.map(fold),
      ),
    )
    .reduce((best, rows) => (found(rows) > found(best) ? rows : best));
}

/** Without headings, the currency comes first and its rate second. */
function linesOf(rows: string[][]): Line[] {
  const columnsIn = (row: string[], heading: RegExp) =>
    row.flatMap((cell, column) => (heading.test(cell) ? column : []));
  const headings = rows.find(row =>
    [CURRENCY_HEADING, RATE_HEADING].every(
      heading => columnsIn(row, heading).length > 0,
    ),
  ) ?? ['currency', 'rate'];
  const [rateColumn = 1, ...others] = columnsIn(headings, RATE_HEADING);
  if (others.length > 0) {
    throw new Error('Several columns are headed as a rate. Keep only one.');
  }

  return rows.flatMap((row, index) => {
    const [currency] = columnsIn(headings, CURRENCY_HEADING).flatMap(
      column => currencyIn(row[column]) ?? [],
    );
    if (!currency) {
      return [];
    }
    // A cell formatted as money is saved with its sign.
    const figure = (row[rateColumn] ?? '').replace(/^r?[$€] ?| ?[$€]$/g, '');
    const line = {number: index + 1, currency, figure};
    if (row.slice(headings.length).some(Boolean)) {
      throw problem(
        line,
        'it has too many cells. Head the columns "currency" and "rate", and put a number with a comma in quotes.',
      );
    }
    return line;
  });
}

function rateOf(line: Line, fileMarks: Mark[]): number {
  const marks = marksOf(line);
  const likely = marks.filter(mark => fileMarks.includes(mark));
  const [rate, other = rate] = (likely.length > 0 ? likely : marks).map(mark =>
    Number(line.figure.replace(/[., ']/g, sign => (sign === mark ? '.' : ''))),
  );
  if (!rate || !Number.isFinite(rate)) {
    throw problem(line, `"${line.figure}" is not a number above zero.`);
  }
  if (other !== rate) {
    throw problem(
      line,
      `"${line.figure}" could be ${rate} or ${other}. Save the column with four decimals.`,
    );
  }
  return rate;
}

/** Every currency's units to the US dollar, from a spreadsheet's CSV. Rows about anything else are passed over. */
export function parseRates(text: string): Rates['perDollar'] {
  const lines = linesOf(rowsOf(text));
  // `18,6` can be read only one way, and so tells how to read `4.000`.
  const fileMarks = lines
    .map(marksOf)
    .flatMap(marks => (marks.length === 1 ? marks : []));
  const rates: Partial<Rates['perDollar']> = {USD: 1};

  for (const line of lines) {
    const rate = rateOf(line, fileMarks);
    if ((rates[line.currency] ??= rate) !== rate) {
      throw problem(
        line,
        line.currency === 'USD'
          ? 'it must be 1, since each rate is what one US dollar buys.'
          : 'an earlier line gives it another rate.',
      );
    }
  }
  const missing = CURRENCIES.filter(currency => !rates[currency]);
  if (missing.length > 0) {
    throw new Error(
      `The file has no rate for ${missing.join(', ')}. It needs a row for each, under the headings "currency" and "rate".`,
    );
  }
  return rates as Rates['perDollar'];
}
