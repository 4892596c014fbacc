import Papa from 'papaparse';

/** A cell that a spreadsheet would run gets a leading apostrophe. The byte-order mark makes Excel read accents. */
export const toCsv = (rows: string[][]): string =>
  // Papa's own pattern misses a formula that runs over several lines.
  `\uFEFF${Papa.unparse(rows, {escapeFormulae: /^[=+\-@\t\r]/})}\r\n`;
