import type {Booking} from '../../../../domain/booking/booking';
import {ofKind, type Entry} from '../../../../domain/record/entry';
import {noteLinesOf} from '../../../../domain/record/note';
import {
  summaryOf,
  type SubjectKind,
  type Summary,
} from '../../../../domain/record/summary';
import {
  patientCopyOf,
  timelineOf,
  type TimelineRow,
} from '../../../../domain/record/timeline';
import {es} from '../../../i18n/text/record/documents';
import {
  onlyIf,
  type Block,
  type Contents,
} from '../../../services/core/documents/document';
import {annexNameOf} from '../../../services/sealing/files/annexes';
import type {WholeRecord} from '../../../services/record/clinicalRecord';
import {textVariantOf} from '../../../utils/textVariant';
import {subjectText} from '../entries/useEntryWords';
import {entryBlock} from './entryBlock';
import {scoresBlocks} from './scoresBlocks';
import {sessionsTable} from './sessionsTable';
import type {Wording} from './useWording';

export type Version = 'full' | 'copy';

/** The intake's questions that identify a patient. */
const IDENTIFYING = Object.keys(es.person) as (keyof typeof es.person)[];

function identityIn(
  {intake}: Summary,
  accountName: string,
  {t, format}: Wording,
) {
  const lines = intake ? noteLinesOf(intake.content, format.language) : [];
  const known = new Map([
    ['fullName', accountName],
    ...lines.map(({id, text}) => [id, text] as const),
  ]);
  return {
    name: known.get('fullName') ?? accountName,
    facts: IDENTIFYING.flatMap(id => {
      const text = known.get(id);
      return text ? {label: t(`documents.person.${id}`), text} : [];
    }),
  };
}

const subjectsIn = (
  kind: SubjectKind,
  subjects: Entry<SubjectKind>[],
  {t, format}: Wording,
) =>
  onlyIf(
    subjects.length > 0,
    {kind: 'section', text: t(`record.${kind}.title`)},
    {
      kind: 'table',
      columns: [
        {title: t(`record.kinds.${kind}`), share: 0.58},
        {title: t('documents.columns.state'), share: 0.19},
        {title: t('documents.columns.date'), share: 0.23},
      ],
      rows: subjects.map(({content, at}) => [
        subjectText(content),
        t(`record.states.${content.state}`),
        format.date(at, 'withYear'),
      ]),
    },
  );

/** Each under the name that it has in an archive. */
const annexesIn = (annexes: Entry<'file'>[], {t, format, words}: Wording) =>
  onlyIf(
    annexes.length > 0,
    {kind: 'section', text: t('files.record.annexes')},
    {kind: 'small', text: t('files.record.annexesText')},
    {
      kind: 'table',
      columns: [
        {title: t('files.record.columns.name'), share: 0.42},
        {title: t('files.record.columns.path'), share: 0.38},
        {title: t('documents.columns.date'), share: 0.2},
      ],
      rows: annexes.map(({content, at}) => [
        words.lines(content)[0]?.text ?? '',
        annexNameOf(content.file),
        format.date(at, 'withYear'),
      ]),
    },
  );

const isOfConsent = ({entry}: TimelineRow) =>
  ['consent', 'withdrawal'].includes(entry.content.kind);

export function recordContents(
  record: WholeRecord,
  version: Version,
  wording: Wording,
): Contents {
  const {t, letterhead} = wording;
  const {patientName, sessions, locked, isCurrent} = record;
  const entries =
    version === 'copy' ? patientCopyOf(record.entries) : record.entries;
  const summary = summaryOf(entries);
  const rows = timelineOf(entries).reverse();
  const starts = new Map(sessions.map(({id, startAt}) => [id, startAt]));
  const {name, facts} = identityIn(summary, patientName, wording);
  const title = t(`documents.${version}.title`);

  function* listed(text: string, some: TimelineRow[]): Iterable<Block> {
    yield {kind: 'section', text};
    if (some.length === 0) {
      yield {kind: 'text', text: t('documents.record.none')};
    }
    for (const [at, row] of some.entries()) {
      const {content} = row.entry;
      const bookingId = content.kind === 'note' ? content.bookingId : null;
      const sessionAt = starts.get(bookingId ?? '');
      yield entryBlock(row, {number: at + 1, sessionAt}, wording);
    }
  }

  function* blocks(): Iterable<Block> {
    yield {kind: 'title', text: title};
    yield {kind: 'small', text: t(`documents.${version}.scope`)};
    if (!isCurrent) {
      yield {kind: 'small', text: t('documents.record.offline')};
    }
    if (locked > 0) {
      const text = t('documents.record.locked', {count: locked});
      yield {kind: 'notice', text};
    }
    yield {kind: 'section', text: t('documents.record.identification')};
    yield {kind: 'facts', facts};
    yield* subjectsIn('diagnosis', summary.diagnoses, wording);
    yield* subjectsIn('goal', summary.goals, wording);
    yield* scoresBlocks(entries, wording);
    yield* listed(t('documents.record.consents'), rows.filter(isOfConsent));
    yield* listed(
      t('documents.record.entries'),
      rows.filter(row => !isOfConsent(row)),
    );
    yield* annexesIn(ofKind(entries, 'file').reverse(), wording);
    if (sessions.length > 0) {
      const state = {
        title: t('documents.columns.state'),
        textOf: (session: Booking) =>
          t(`sessions.status.${session.status}`, textVariantOf(session)),
      };
      yield {kind: 'section', text: t('sessions.tab')};
      yield sessionsTable(sessions, state, wording);
    }
    yield {kind: 'small', text: t('documents.record.signatures')};
  }

  return {...letterhead, title, subject: name, blocks: blocks()};
}
