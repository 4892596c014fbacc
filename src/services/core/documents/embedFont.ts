import {PDFHexString, PDFString, type PDFContext} from '@cantoo/pdf-lib';
import {base64} from '@scure/base';
import {FACES, hexOf, type Weight} from './typeface';

/** Tells a reader which character each glyph is, for searching and copying. */
const unicodeMapOf = (pairs: string[]) => `/CIDInit /ProcSet findresource begin
12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <FFFF> endcodespacerange
${pairs.map(pair => `1 beginbfchar\n${pair}\nendbfchar`).join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;

const programs: Partial<Record<Weight, Uint8Array>> = {};

/** One weight in one PDF. pdf-lib's own `embedFont` needs fontkit, which does not load on Hermes. */
export function embedFont(context: PDFContext, weight: Weight) {
  const {name, glyphs, descriptor, program} = FACES[weight];
  // Six capitals and a plus mark a font as a subset.
  const BaseFont = `AMAINA+${name}`;
  const ref = context.nextRef();
  const used = new Set<number>();

  function encode(line: string) {
    const ids: string[] = [];
    for (let at = 0; at < line.length; at++) {
      const point = line.charCodeAt(at);
      used.add(point);
      ids.push(glyphs.get(point)!.id);
    }
    return PDFHexString.of(ids.join(''));
  }

  /** Call it once all the text is encoded. */
  function finish() {
    const drawn = [...used].map(point => ({point, ...glyphs.get(point)!}));
    const file = context.stream((programs[weight] ??= base64.decode(program)), {
      Subtype: 'CIDFontType0C',
      Filter: 'FlateDecode',
    });
    const description = context.obj({
      ...descriptor,
      Type: 'FontDescriptor',
      FontName: BaseFont,
      Flags: 4,
      ItalicAngle: 0,
      StemV: 0,
      FontFile3: context.register(file),
    });
    const outlines = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(description),
      W: drawn.flatMap(({id, width}) => [parseInt(id, 16), [width]]),
    });
    const unicodeMap = context.flateStream(
      unicodeMapOf(drawn.map(({id, point}) => `<${id}> <${hexOf(point)}>`)),
    );
    context.assign(
      ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(outlines)],
        ToUnicode: context.register(unicodeMap),
      }),
    );
  }

  return {ref, encode, finish};
}
