import {create} from '@cantoo/fontkit';
import {readFileSync, writeFileSync} from 'node:fs';
import {deflateSync} from 'node:zlib';

// Cuts the app's fonts down for its PDFs. fontkit cannot do that on the phone: it needs text decoders that Hermes lacks.

/** Latin with its marks and phonetic letters, Greek, Cyrillic, punctuation, currencies, arrows and mathematics. Of two that share a glyph, the first is kept. */
const RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x180, 0x2dd],
  [0x300, 0x332],
  [0x1e00, 0x1eff],
  [0x2000, 0x2044],
  [0x2070, 0x2089],
  [0x20a0, 0x20bf],
  [0x2100, 0x2122],
  [0x2190, 0x22ff],
  [0x25a0, 0x25cf],
  [0x2713, 0x2717],
] as const;

const WANTED = RANGES.flatMap(([first, last]) =>
  Array.from({length: last - first + 1}, (_, at) =>
    String.fromCharCode(first + at),
  ),
).filter(character => !/\p{Default_Ignorable_Code_Point}/u.test(character));

function cutDown(name: string) {
  const font = create(readFileSync(`src/assets/fonts/${name}.otf`));
  if ('fonts' in font) {
    throw new Error(`${name} is a collection of fonts.`);
  }
  const scaled = (units: number) =>
    Math.round((1000 * units) / font.unitsPerEm);
  const subset = font.createSubset();
  const characters: string[] = [];
  const widths: number[] = [];
  for (const character of WANTED) {
    const glyph = font.glyphForCodePoint(character.charCodeAt(0));
    // A glyph stands for one character, so that copied text is the text that was written.
    if (glyph && subset.includeGlyph(glyph) > characters.length) {
      characters.push(character);
      widths.push(scaled(glyph.advanceWidth));
    }
  }
  const {minX, minY, maxX, maxY} = font.bbox;
  return {
    name,
    characters: characters.join(''),
    widths: widths.join(' '),
    descriptor: {
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight),
    },
    program: deflateSync(subset.encode(), {level: 9}).toString('base64'),
  };
}

const fonts = {
  regular: cutDown('Inter-Regular'),
  semibold: cutDown('Inter-SemiBold'),
};
writeFileSync(
  'src/services/core/documents/fonts.json',
  `${JSON.stringify(fonts, null, 2)}\n`,
);
