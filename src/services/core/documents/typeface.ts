import FONTS from './fonts.json';

export type Weight = keyof typeof FONTS;

export interface Type {
  weight: Weight;
  size: number;
}

export const hexOf = (number: number): string =>
  number.toString(16).toUpperCase().padStart(4, '0');

function faceOf({characters, widths, ...font}: (typeof FONTS)[Weight]) {
  const glyphs = widths
    .split(' ')
    .map(
      (width, at) =>
        [
          characters.charCodeAt(at),
          {id: hexOf(at + 1), width: Number(width)},
        ] as const,
    );
  return {...font, glyphs: new Map(glyphs)};
}

/** Made by `npm run fonts`. Both have the same characters, each of one UTF-16 unit. */
export const FACES = {
  regular: faceOf(FONTS.regular),
  semibold: faceOf(FONTS.semibold),
};

const CODE_START = '[U+';
const UNUSUAL = /\[(?=U\+)|[^\n -~]/gu;
const CODE_OR_CHARACTER = /\[U\+\w+\]|./g;

/** An accent of its own stands at one height, where a tall letter or another accent would hide it. */
const isHidden = (character: string, before = '') =>
  /[\u0300-\u036f]/.test(character) && !/[acegm-su-zɨʉ]/.test(before);

/**
 * Text that the font can draw. A character that it lacks becomes its code, as `[U+1F600]`, and so
 * does a bracket that would look like the start of one. Nothing is lost.
 */
export const printable = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(UNUSUAL, (character, at: number, all: string) => {
      const point = character.codePointAt(0)!;
      return character !== '[' &&
        !isHidden(character, all[at - 1]) &&
        FACES.regular.glyphs.has(point)
        ? character
        : `${CODE_START}${hexOf(point)}]`;
    });

export const hasCode = (line: string): boolean => line.includes(CODE_START);

/** Of printable text, in points. */
export function widthOf(text: string, {weight, size}: Type): number {
  const {glyphs} = FACES[weight];
  let width = 0;
  for (let at = 0; at < text.length; at++) {
    width += glyphs.get(text.charCodeAt(at))!.width;
  }
  return (width * size) / 1000;
}

/** Any text as printable lines. It breaks at spaces, and inside a word that is wider than a line. */
export function wrap(text: string, type: Type, width: number): string[] {
  const lines: string[] = [];
  let room = 0;
  function add(piece: string, needed: number, space: string) {
    const withSpace = needed + widthOf(space, type);
    if (withSpace <= room) {
      lines[lines.length - 1] += space + piece;
      room -= withSpace;
    } else {
      lines.push(piece);
      room = width - needed;
    }
  }

  for (const paragraph of printable(text).split('\n')) {
    room = -1;
    for (const word of paragraph.split(' ')) {
      const needed = widthOf(word, type);
      if (needed <= width) {
        add(word, needed, ' ');
      } else {
        word
          .match(CODE_OR_CHARACTER)
          ?.forEach((one, at) => add(one, widthOf(one, type), at ? '' : ' '));
      }
    }
  }
  return lines;
}
