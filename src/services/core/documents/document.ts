export interface PrintedFact {
  label: string;
  text: string;
}

export interface TableColumn {
  title: string;
  /** Its part of the page's width, from 0 to 1. */
  share: number;
  alignRight?: boolean;
}

export type Block =
  | {kind: 'title' | 'section' | 'notice' | 'small'; text: string}
  | {kind: 'text'; label?: string; text: string}
  | {kind: 'facts'; facts: PrintedFact[]}
  | {kind: 'table'; columns: TableColumn[]; rows: string[][]; total?: string[]}
  /** A line to sign on, above these. */
  | {kind: 'signature'; lines: string[]}
  /** Its title returns on each page that it runs on to. */
  | {kind: 'entry'; title: string; aside: string; blocks: Block[]}
  | {kind: 'inset'; title: string; blocks: Block[]};

/** What a document says. */
export interface Contents {
  title: string;
  /** Whose document it is, at the top of every page, above `credentials`. */
  issuer: string;
  credentials: string;
  /** Who or what it is about, at the top of every page. */
  subject: string;
  /** A generator keeps the wording of a long one from holding the screen. */
  blocks: Iterable<Block>;
}

export type Ink = 'text' | 'muted' | 'primary' | 'border' | 'background';

export interface PrintedDocument extends Contents {
  madeAt: number;
  language: string;
  paper: 'A4' | 'Letter';
  colors: Record<Ink, string>;
  words: {
    footer: string;
    /** Explains a character that is written as its code. */
    codes: string;
    page(number: number, total: number): string;
  };
}

export const onlyIf = (condition: unknown, ...blocks: Block[]): Block[] =>
  condition ? blocks : [];

export const factsBlock = (
  ...pairs: [label: string, text: string][]
): Block => ({
  kind: 'facts',
  facts: pairs.map(([label, text]) => ({label, text})),
});
