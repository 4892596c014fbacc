import type {
  Block,
  TableColumn,
  PrintedFact,
  PrintedDocument,
} from './document';
import {
  filled,
  keptTogether,
  keptWithNext,
  narrowed,
  row,
  rule,
  space,
  STYLES,
  type Cell,
  type Span,
  type Strip,
} from './strips';

type StyleName = keyof typeof STYLES;

const PADDING = 8;
const FACTS_ACROSS = 3;

const cell = (span: Span, style: StyleName, text: string): Cell => ({
  ...span,
  text,
  style: STYLES[style],
});

const paragraph = (span: Span, style: StyleName, text = '') =>
  text ? row(cell(span, style, text)) : [];

const partOf = ({x, width}: Span, from: number, share: number): Span => ({
  x: x + from * width,
  width: share * width,
});

type Worded = [StyleName, string];

/** One text at each side. */
const across = (span: Span, left: Worded, right: Worded, share = 0.5) =>
  row(cell(partOf(span, 0, share - 0.01), ...left), {
    ...cell(partOf(span, share, 1 - share), ...right),
    alignRight: true,
  });

const band = (span: Span, strips: Strip[]) =>
  filled([space(4), ...strips, space(4)], span, 'background');

const barred = ({x}: Span, strips: Strip[]) =>
  filled(strips, {x, width: 1.5}, 'primary');

const under = (head: Strip[], strips: Strip[], resumesWith = head) => [
  ...keptWithNext(head),
  ...strips.map(strip => ({...strip, resumesWith})),
];

function factsIn(span: Span, facts: PrintedFact[]): Strip[] {
  const first = facts.slice(0, FACTS_ACROSS);
  const line = (style: StyleName, part: keyof PrintedFact) =>
    row(
      ...first.map((fact, at) => {
        const column = partOf(span, at / FACTS_ACROSS, 1 / FACTS_ACROSS);
        return cell(narrowed(column, 0, PADDING), style, fact[part]);
      }),
    );
  return first.length === 0
    ? []
    : [
        space(6),
        ...keptTogether([...line('label', 'label'), ...line('body', 'text')]),
        ...factsIn(span, facts.slice(FACTS_ACROSS)),
      ];
}

function tableIn(
  span: Span,
  columns: TableColumn[],
  rows: string[][],
  total?: string[],
) {
  function line(style: StyleName, texts: string[]) {
    let end = 0;
    return row(
      ...columns.map(({share, alignRight}, at) => {
        const column = partOf(span, (end += share) - share, share);
        const text = texts[at] ?? '';
        return {...cell(narrowed(column, PADDING), style, text), alignRight};
      }),
    );
  }
  const titles = columns.map(({title}) => title);
  const body = rows.flatMap(texts =>
    keptTogether([space(3), ...line('body', texts), space(3), ...rule(span)]),
  );
  return under(band(span, line('label', titles)), [
    ...body,
    ...(total ? keptTogether(band(span, line('strong', total))) : []),
  ]);
}

/** Small print is about what stands above it, so it never opens a page alone. */
const partsIn = (blocks: Block[], span: Span): Strip[] =>
  blocks.flatMap((block, at) => {
    const strips = [...layOut([block], span)];
    return blocks[at + 1]?.kind === 'small'
      ? [...strips.slice(0, -1), ...keptWithNext(strips.slice(-1))]
      : strips;
  });

function stripsOf(block: Block, span: Span): Strip[] {
  const inner = narrowed(span, PADDING);

  switch (block.kind) {
    case 'title':
      return [...paragraph(span, 'title', block.text), space(4)];
    case 'section':
      return keptWithNext([
        space(20),
        ...paragraph(span, 'section', block.text),
      ]);
    case 'small':
      return [space(6), ...paragraph(span, 'small', block.text)];
    case 'text':
      return [
        space(6),
        ...keptWithNext(paragraph(span, 'label', block.label)),
        ...paragraph(span, 'body', block.text),
      ];
    case 'notice': {
      const words = band(span, paragraph(inner, 'strong', block.text));
      return [space(10), ...keptTogether(barred(span, words))];
    }
    case 'facts':
      return factsIn(span, block.facts);
    case 'table':
      return [
        space(10),
        ...tableIn(span, block.columns, block.rows, block.total),
        space(6),
      ];
    case 'signature':
      return keptTogether([
        ...paragraph(span, 'body', '\n\n\n'),
        ...rule(partOf(span, 0, 0.45), 'muted'),
        space(4),
        ...block.lines.flatMap((line, at) =>
          paragraph(span, at === 0 ? 'strong' : 'small', line),
        ),
      ]);
    case 'entry': {
      const head = (title: string) =>
        band(
          span,
          across(inner, ['strong', title], ['small', block.aside], 0.58),
        );
      return [
        space(12),
        ...under(head(block.title), partsIn(block.blocks, inner), [
          ...head(`… ${block.title}`),
          space(6),
        ]),
      ];
    }
    case 'inset':
      return [
        space(8),
        ...barred(span, [
          ...keptWithNext(paragraph(inner, 'strong', block.title)),
          ...partsIn(block.blocks, inner),
        ]),
      ];
  }
}

export function* layOut(blocks: Iterable<Block>, span: Span): Iterable<Strip> {
  for (const block of blocks) {
    const [first, ...rest] = stripsOf(block, span);
    // The space above a block, which must not part it from a heading.
    yield* first ? [{...first, keepsNext: true}, ...rest] : [];
  }
}

export const headerOf = (
  {issuer, credentials, title, subject}: PrintedDocument,
  span: Span,
): Strip[] => [
  ...across(span, ['section', issuer], ['label', title]),
  ...across(span, ['small', credentials], ['small', subject]),
  space(6),
  ...rule(span, 'primary', 1.2),
  space(18),
];

/** It is as high with the explanation of codes as without. */
export function footerOf(
  {words}: PrintedDocument,
  span: Span,
  page: string,
  hasCodes: boolean,
): Strip[] {
  const codes = paragraph(span, 'small', words.codes);
  return [
    space(12),
    ...rule(span),
    space(4),
    ...across(span, ['small', words.footer], ['small', page], 0.8),
    ...codes.map(strip => (hasCodes ? strip : space(strip.height))),
  ];
}
