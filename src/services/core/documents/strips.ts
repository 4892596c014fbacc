import type {Ink} from './document';
import {widthOf, wrap, type Type} from './typeface';

interface Style extends Type {
  ink: Ink;
  leading: number;
}

export const STYLES = {
  title: {weight: 'semibold', size: 20, leading: 26, ink: 'text'},
  section: {weight: 'semibold', size: 12.5, leading: 18, ink: 'primary'},
  strong: {weight: 'semibold', size: 10, leading: 14.5, ink: 'text'},
  body: {weight: 'regular', size: 10, leading: 14.5, ink: 'text'},
  label: {weight: 'semibold', size: 8, leading: 12, ink: 'muted'},
  small: {weight: 'regular', size: 8, leading: 12, ink: 'muted'},
} satisfies Record<string, Style>;

/** A stretch of the page from left to right, in points. */
export interface Span {
  x: number;
  width: number;
}

/** A slice across the page that is never cut: a line of text, a rule or a space. */
export interface Strip {
  height: number;
  texts: {text: string; x: number; style: Style}[];
  fills: (Span & {ink: Ink})[];
  /** No page ends after it. */
  keepsNext?: boolean;
  /** What a page opens with when this is the first strip on it. */
  resumesWith?: Strip[];
}

export interface Cell extends Span {
  text: string;
  style: Style;
  alignRight?: boolean;
}

export const space = (height: number): Strip => ({
  height,
  texts: [],
  fills: [],
});

export const filled = (strips: Strip[], span: Span, ink: Ink): Strip[] =>
  strips.map(strip => ({...strip, fills: [{...span, ink}, ...strip.fills]}));

export const rule = (span: Span, ink: Ink = 'border', height = 0.6) =>
  filled([space(height)], span, ink);

export const keptWithNext = (strips: Strip[]): Strip[] =>
  strips.map(strip => ({...strip, keepsNext: true}));

export const keptTogether = (strips: Strip[]): Strip[] => [
  ...keptWithNext(strips),
  space(0),
];

export const narrowed = ({x, width}: Span, left: number, right = left) => ({
  x: x + left,
  width: width - left - right,
});

/** Texts side by side, each wrapped in its own span. Neither a first nor a last line stands alone on a page. */
export function row(...cells: Cell[]): Strip[] {
  const height = Math.max(...cells.map(({style}) => style.leading));
  const strips: Strip[] = [];
  for (const {x, width, style, alignRight, ...cell} of cells) {
    wrap(cell.text, style, width).forEach((text, at) => {
      const indent = alignRight ? width - widthOf(text, style) : 0;
      (strips[at] ??= space(height)).texts.push({text, style, x: x + indent});
    });
  }
  const last = strips.length - 1;
  return strips.map((strip, at) =>
    at < last && (at === 0 || at === last - 1)
      ? {...strip, keepsNext: true}
      : strip,
  );
}

export const heightOf = (strips: Strip[]): number =>
  strips.reduce((sum, {height}) => sum + height, 0);

const isDrawn = ({texts, fills}: Strip) => texts.length + fills.length > 0;

/** Strips that stay together, up to a height. */
function* groupsOf(strips: Iterable<Strip>, most: number) {
  let group: Strip[] = [];
  for (const strip of strips) {
    group.push(strip);
    if (!strip.keepsNext || heightOf(group) > most) {
      yield group;
      group = [];
    }
  }
  yield group;
}

/** Lays strips out a page at a time, and reads no further than that page needs. */
export function* pagesOf(strips: Iterable<Strip>, height: number) {
  let page: Strip[] = [];
  let room = height;
  for (const group of groupsOf(strips, height / 3)) {
    const first = group.findIndex(isDrawn);
    room -= heightOf(group);
    if (room >= 0) {
      page.push(...group);
    } else if (first >= 0) {
      yield page;
      page = [...(group[first]?.resumesWith ?? []), ...group.slice(first)];
      room = height - heightOf(page);
    }
  }
  yield page;
}
