import {
  beginText,
  colorString,
  endText,
  fill,
  moveText,
  PageSizes,
  PDFDocument,
  PDFName,
  rectangle,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {nextTurn} from '../nextTurn';
import type {Ink, PrintedDocument} from './document';
import {embedFont} from './embedFont';
import {footerOf, headerOf, layOut} from './layout';
import {heightOf, pagesOf, type Strip} from './strips';
import {hasCode} from './typeface';

const MARGIN = {side: 56, top: 42, bottom: 22};
/** Half the height of a capital, as a part of the type's size. */
const HALF_CAPITAL = 0.36;

const rounded = (points: number) => Math.round(points * 100) / 100;

/** Writes a page at a time, between which the screen draws. Import it with `import()`, since it is large. */
export async function writePdf(document: PrintedDocument): Promise<Uint8Array> {
  const {title, issuer, language, paper, colors, words, blocks} = document;
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(title);
  pdf.setAuthor(issuer);
  pdf.setCreator('Amaina');
  pdf.setLanguage(language);
  pdf.setCreationDate(new Date(document.madeAt));
  const fonts = {
    regular: embedFont(pdf.context, 'regular'),
    semibold: embedFont(pdf.context, 'semibold'),
  };
  const inks: Partial<Record<Ink, PDFOperator>> = {};
  const setInk = (ink: Ink) =>
    (inks[ink] ??= setFillingColor(colorString(colors[ink]).rgb));

  function draw(page: PDFPage, strips: Strip[], top: number) {
    const shapes: PDFOperator[] = [];
    const letters: PDFOperator[] = [];
    let y = top;
    for (const {height, fills, texts} of strips) {
      y = rounded(y - height);
      for (const {ink, x, width} of fills) {
        // Fills that only touched would show a seam.
        const overlap = height > 2 ? 0.5 : 0;
        const shape = rectangle(x, y, rounded(width), height + overlap);
        shapes.push(setInk(ink), shape, fill());
      }
      for (const {text, x, style} of texts) {
        const baseline = y + height / 2 - HALF_CAPITAL * style.size;
        letters.push(
          setInk(style.ink),
          beginText(),
          setFontAndSize(style.weight, style.size),
          moveText(rounded(x), rounded(baseline)),
          showText(fonts[style.weight].encode(text)),
          endText(),
        );
      }
    }
    page.pushOperators(...shapes, ...letters);
  }

  const [width, height] = PageSizes[paper];
  const span = {x: MARGIN.side, width: width - 2 * MARGIN.side};
  const header = headerOf(document, span);
  const top = height - MARGIN.top;
  const bottom = MARGIN.bottom + heightOf(footerOf(document, span, '', true));
  const room = top - heightOf(header) - bottom;

  const pages: {page: PDFPage; hasCodes: boolean}[] = [];
  for (const body of pagesOf(layOut(blocks, span), room)) {
    const page = pdf.addPage([width, height]);
    for (const [weight, {ref}] of Object.entries(fonts)) {
      page.node.setFontDictionary(PDFName.of(weight), ref);
    }
    const strips = [...header, ...body];
    draw(page, strips, top);
    const hasCodes = strips.some(({texts}) =>
      texts.some(({text}) => hasCode(text)),
    );
    pages.push({page, hasCodes});
    await nextTurn();
  }
  for (const [at, {page, hasCodes}] of pages.entries()) {
    const number = words.page(at + 1, pages.length);
    draw(page, footerOf(document, span, number, hasCodes), bottom);
    await nextTurn();
  }
  for (const font of Object.values(fonts)) {
    font.finish();
    await nextTurn();
  }
  // A page and its contents, which are compressed now, are two objects.
  return pdf.save({useObjectStreams: false, objectsPerTick: 2});
}
