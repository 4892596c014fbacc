import {wordAnswers} from '../../../../domain/core/forms/answers';
import {typeOf, type FilledForm} from '../../../../domain/core/forms/form';
import {
  awaitsServer,
  signatureOf,
  type Entry,
} from '../../../../domain/record/entry';
import type {TimelineRow} from '../../../../domain/record/timeline';
import {isScale, scoreAnswers} from '../../../../domain/record/scales/score';
import {onlyIf, type Block} from '../../../services/core/documents/document';
import type {Wording} from './useWording';

const asText = (line: {label?: string; text: string}): Block => ({
  kind: 'text',
  ...line,
});

/** Short answers that follow one another share a row. */
function formBlocks(filled: FilledForm, {t, format, scores}: Wording): Block[] {
  const paragraphs = filled.form.text?.split(/\n{2,}/) ?? [];
  const sections = wordAnswers(filled, format.language).flatMap(
    ({title, lines}): Block[] => {
      const blocks: Block[] = [];
      for (const {question, answer} of lines) {
        const label = question.private
          ? t('documents.record.private', {label: question.text})
          : question.text;
        const fact = {label, text: answer.trim()};
        const last = blocks[blocks.length - 1];
        if (typeOf(question) === 'text') {
          blocks.push(asText(fact));
        } else if (last?.kind === 'facts') {
          last.facts.push(fact);
        } else {
          blocks.push({kind: 'facts', facts: [fact]});
        }
      }
      return title ? [{kind: 'inset', title, blocks}] : blocks;
    },
  );
  const {risk} = scoreAnswers(filled.form, filled.answers);
  return [
    ...paragraphs.map(text => asText({text})),
    ...sections,
    ...onlyIf(
      isScale(filled.form),
      asText({label: t('scales.columns.total'), text: scores.score(filled)}),
    ),
    ...onlyIf(risk, {kind: 'notice', text: t('scales.risk')}),
  ];
}

function bodyOf(entry: Entry, wording: Wording): Block[] {
  const {t, words} = wording;
  const {content} = entry;
  const stamps = words.stamps(entry);
  if (signatureOf(content)) {
    const label = awaitsServer(entry)
      ? t('record.waiting')
      : t('documents.record.signature');
    stamps.push(`${label}: ${stamps.pop()}`);
  } else if (content.kind === 'note') {
    stamps.push(t('record.unsigned'));
  }
  return [
    ...('form' in content
      ? formBlocks(content, wording)
      : words.lines(content).map(asText)),
    ...onlyIf(entry.copyOf, {kind: 'small', text: t('sync.conflict')}),
    {kind: 'small', text: stamps.join('\n')},
  ];
}

function titleOf({content}: Entry, {t, words}: Wording) {
  const label = words.title(content);
  return content.kind === 'addendum' && content.private
    ? t('documents.record.private', {label})
    : label;
}

/** An entry in full, with its edits and addenda. `sessionAt` is the start of the session that it is about. */
export const entryBlock = (
  {entry, addenda}: TimelineRow,
  {number, sessionAt}: {number: number; sessionAt?: number},
  wording: Wording,
): Block => {
  const {t, words} = wording;
  const session = sessionAt
    ? t('record.sessionOn', {date: words.when(sessionAt)})
    : '';
  const insets = [
    ...words
      .edits(entry.content)
      .map(({title, lines}) => ({title, blocks: lines.map(asText)})),
    ...addenda.map(addendum => ({
      title: titleOf(addendum, wording),
      blocks: bodyOf(addendum, wording),
    })),
  ];
  return {
    kind: 'entry',
    title: `${number}. ${titleOf(entry, wording)}`,
    aside: words.when(entry.at),
    blocks: [
      ...onlyIf(session, {kind: 'small', text: session}),
      ...bodyOf(entry, wording),
      ...insets.map((inset): Block => ({kind: 'inset', ...inset})),
    ],
  };
};
