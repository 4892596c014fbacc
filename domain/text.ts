/** Text without case, accents or spare spaces, for comparing what people type. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** Tests folded text for every word of a search, in any order. */
export function searchFor(search: string): (folded: string) => boolean {
  const words = fold(search).split(' ');
  return folded => words.every(word => folded.includes(word));
}
