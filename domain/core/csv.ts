import Papa from 'papaparse';
import {ELSEWHERE, type Residence} from './places';

type DecimalMark = '.' | ',';

/** A spreadsheet follows its owner's country, whatever their language. Elsewhere, the device's own setting is the best guess. */
export function decimalMarkIn(country: Residence): DecimalMark {
  const locale = country === 'BR' ? 'pt-BR' : `es-${country}`;
  const half = (0.5).toLocaleString(country === ELSEWHERE ? undefined : locale);
  return half.includes(',') ? ',' : '.';
}

/**
 * A cell that a spreadsheet would run gets a leading apostrophe. The byte-order
 * mark makes Excel read accents, and where it expects decimal commas it parts
 * columns at semicolons.
 */
export const toCsv = (
  rows: string[][],
  decimalMark: DecimalMark = '.',
): string =>
  `\uFEFF${Papa.unparse(rows, {
    delimiter: decimalMark === ',' ? ';' : ',',
    // Papa's own pattern misses a formula that runs over several lines.
    escapeFormulae: /^[=+\-@\t\r]/,
  })}\r\n`;
