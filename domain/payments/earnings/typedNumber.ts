/** Version 1 stored these joined to their number, and people also type them so. */
const JOINED_LABELS =
  /^(NUMERO|NUM|NRO|NO|CUENTA|CONTA|CTA|AHORROS|CORRIENTE|CORRENTE|NEQUI|DAVIPLATA|IBAN|CLABE|CBU|CVU|CCI|CEDULA|CNPJ|CPF|CUI[LT]|CURP|CIF|C[CEI]|D[NPU]I|NI[EFT]|RFC|RIF|RNC|RU[CNT])+/;
const MOST_LABEL_WORDS = 8;

/**
 * What a tidy line may mean as a number: all of it, and then less and less of
 * the words around it. Dots between digits are gone, a slash stays, and any
 * other gap is one dash.
 */
export function interpretationsOf(typed: string): string[] {
  let text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(\d)[.,](?=\d)/g, '$1')
    .replace(/[\s.,:;#°()'"‘’“”_\u2010-\u2015\u2212-]+/g, '-')
    .replace(/-?\/-?/g, '/')
    .replace(/^-|-$/g, '');
  const unlabelled = text.replace(JOINED_LABELS, '');
  const readings = [];
  for (let dropped = 0; dropped <= MOST_LABEL_WORDS; dropped++) {
    readings.push(text, text.replace(/-[^\d/-]{2}\D*$/, ''));
    text = text.replace(/^[^\d/-]+[/-]/, '');
  }
  return [...new Set([...readings, unlabelled])];
}

export const compact = (number: string): string => number.replace(/[/-]/g, '');
