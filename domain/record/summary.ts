import {textOf} from '../core/forms/form';
import {ofKind, type Entry, type EntryKind} from './entry';
import {isAnswered} from './note';
import {latestRiskAnswerIn} from './scores';
import {UNASSESSED} from './templates';

/** The gravest first. `present` is a session's "with signs", and the others an assessment's level. */
const RISK_LEVELS = ['high', 'moderate', 'present', 'low'] as const;

export type SubjectKind = 'diagnosis' | 'goal';

const latest = <Kind extends EntryKind>(entries: Entry[], ...kinds: Kind[]) =>
  ofKind(entries, ...kinds)[0];

const latestAnswering = (entries: Entry[], ...questions: string[]) =>
  ofKind(entries, 'note').find(({content: {answers}}) =>
    questions.some(id => isAnswered(answers[id]) && answers[id] !== UNASSESSED),
  );

const timeOfCare = ({at, content}: Entry<'note'>) =>
  Math.min(at, content.sessionEnd ?? at);

/** The notes, with one that was written after its session back in that session's place. */
const bySession = (entries: Entry[]) =>
  ofKind(entries, 'note').sort(
    (a, b) => timeOfCare(b) - timeOfCare(a) || b.at - a.at,
  );

/** The latest change to each diagnosis or goal, in the order that they were first written. */
function latestChanges<Kind extends SubjectKind>(entries: Entry[], kind: Kind) {
  const changes = ofKind(entries, kind).reverse();
  const subjectOf = ({content}: Entry<SubjectKind>) => content.subjectId;
  return [...new Map(changes.map(one => [subjectOf(one), one])).values()];
}

export function lastPlanIn(entries: Entry[]) {
  const note = latestAnswering(bySession(entries), 'plan');
  return note && {note, text: textOf(note.content.answers.plan).trim()};
}

/**
 * Signs of risk stand until a later note looks again, and an assessment's level until the next
 * assessment. To clear either, a note must be later both as written and by its session.
 */
const notesOnRisk = (entries: Entry[]) =>
  [entries, bySession(entries)]
    .flatMap(order => [
      latestAnswering(order, 'signs', 'level'),
      latestAnswering(order, 'level'),
    ])
    .flatMap(note => note ?? []);

function riskIn(entries: Entry[]) {
  const notes = notesOnRisk(entries);
  const levelOf = ({content: {answers}}: Entry<'note'>) =>
    answers.level ?? answers.signs;

  return RISK_LEVELS.flatMap(level =>
    notes.filter(note => levelOf(note) === level).map(note => ({level, note})),
  )[0];
}

/** A scale's risk answer stands until a note looks at risk, in a session that came after it. A calmer answer does not clear it. */
function riskAnswerIn(entries: Entry[]) {
  const answer = latestRiskAnswerIn(entries);
  const note = latestAnswering(bySession(entries), 'signs', 'level');
  return answer && (!note || timeOfCare(note) < answer.content.sentAt)
    ? answer
    : undefined;
}

const isMeant = ({content}: Entry<SubjectKind>) => content.state !== 'mistaken';

/** Where a patient's care stands. */
export const summaryOf = (entries: Entry[]) => ({
  lastNote: latest(entries, 'note'),
  plan: lastPlanIn(entries),
  risk: riskIn(entries),
  riskAnswer: riskAnswerIn(entries),
  diagnoses: latestChanges(entries, 'diagnosis').filter(isMeant),
  goals: latestChanges(entries, 'goal').filter(isMeant),
  intake: latest(entries, 'intake'),
  consent: latest(entries, 'consent', 'withdrawal'),
});

export type Summary = ReturnType<typeof summaryOf>;

/** The few entries that give the same summary as all of them. */
export function basisOf<Listed extends Entry>(entries: Listed[]): Listed[] {
  const {lastNote, plan, riskAnswer, intake, consent} = summaryOf(entries);
  const needed = new Set<Entry | undefined>([
    lastNote,
    plan?.note,
    riskAnswer,
    intake,
    consent,
    ...notesOnRisk(entries),
    ...ofKind(entries, 'diagnosis', 'goal'),
  ]);
  return entries.filter(entry => needed.has(entry));
}

/** The ids of the sessions that have a signed note, or one whose signature is on its way. */
export const signedSessionsIn = (entries: Entry[]): Set<string> =>
  new Set(
    ofKind(entries, 'note').flatMap(({content, state}) =>
      content.signature && state !== 'refused' ? (content.bookingId ?? []) : [],
    ),
  );

export const unsignedNoteOf = (entries: Entry[], bookingId: string) =>
  ofKind(entries, 'note').find(
    ({content}) => content.bookingId === bookingId && !content.signature,
  );
