import {useTranslation} from 'react-i18next';
import {sessionEndOf} from '../../../../domain/booking/booking';
import type {Answers, Form} from '../../../../domain/core/forms/form';
import {threadIdOf} from '../../../../domain/messages/thread';
import {
  NOTE_MAX,
  ofKind,
  type Signature,
} from '../../../../domain/record/entry';
import {
  isAnswered,
  isTooLarge,
  revise,
  withTemplate,
} from '../../../../domain/record/note';
import {lastPlanIn} from '../../../../domain/record/summary';
import {templateAfter} from '../../../../domain/record/templates';
import {notesOn} from '../../../../domain/sealing/lists';
import {useFormat} from '../../../hooks/useFormat';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import {useRecord} from '../../../hooks/useRecord';
import {useUser} from '../../../hooks/useUser';
import {serverNow} from '../../../services/core/clock';
import {useKeptSessionQuery} from '../../../store/booking';
import type {Routes} from '../../../types/routes';
import {useAnswerReader} from '../../../components/forms/useAnswerReader';
import {useEditorOf} from '../../sealing/items/useEditor';
import {useTemplates} from './useTemplates';

interface NoteFields {
  template: Form;
  answers: Answers;
  bookingId: string | null;
}

/** Version 1's draft has `text` and `bookingId` alone. */
type DraftFields = Partial<NoteFields> & {text?: string};

/** Edits a note, or starts one in the template that is likeliest to follow the patient's last. */
export function useNoteEditor({
  patientId,
  noteId,
  draftId,
  bookingId: offered,
}: Routes['NoteEditor']) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const read = useAnswerReader();
  const {entries, summary, query, isOpening} = useRecord(patientId);
  const {templates, named, isReading} = useTemplates();
  const note = ofKind(entries, 'note').find(({id}) => id === noteId);
  const saved = note?.content;

  const start =
    saved?.form ?? named(templateAfter(summary.lastNote?.content.form.id));
  const editor = useEditorOf<DraftFields>(
    notesOn(patientId),
    {
      items: note ? [note] : [],
      fields: {
        template: start.title ? start : named('free'),
        answers: saved?.answers ?? {},
        bookingId: saved ? saved.bookingId : (offered ?? null),
      },
    },
    {itemId: noteId, draftId, oneOfMany: true},
  );
  const {
    text = '',
    template: form = named('free'),
    answers = {text},
    bookingId = null,
  } = editor.fields;
  const change = (changed: Partial<NoteFields>) =>
    editor.change({template: form, answers, text: undefined, ...changed});

  const threadId = threadIdOf({patientId, therapistId: useUser().id});
  const session = useKeptSessionQuery(
    {id: bookingId ?? '', threadId},
    {skip: !bookingId},
  ).currentData;
  const sessionEnd = session ? sessionEndOf(session) : undefined;

  const toKeep = read(
    form.questions.map(question => ({...question, required: false})),
    answers,
  );
  const noteWith = (kept: Answers, auto?: boolean) =>
    revise(
      saved,
      {form, answers: kept, bookingId, sessionEnd},
      {now: serverNow(), language, auto},
    );
  // A draft of a note that was deleted does not bring its date back.
  const store = (content: object) =>
    editor.save(content, note ? undefined : serverNow());

  const typed = form.questions
    .filter(({options}) => !options)
    .map(({id}) => answers[id]);
  const {error: tooLong} = useLengthLimit(typed.join(''), NOTE_MAX);
  const isEmpty = !Object.values(answers).some(answer => isAnswered(answer));
  const tooLarge =
    tooLong ??
    (isTooLarge(noteWith(answers)) ? t('record.tooManyEdits') : undefined);

  return {
    editor: {
      ...editor,
      loading: editor.loading || query.isReading || isReading,
      exists: !!saved && !saved.signature,
      save: () => store(noteWith(toKeep.answers)),
    },
    note,
    /** Its note may be among the older entries, which have yet to open. */
    isLooking: !!noteId && !note && isOpening,
    form,
    answers,
    bookingId,
    change,
    templates,
    choose: (template: Form) =>
      change({template: withTemplate({form, answers}, template)}),
    /** Of the note before this one. */
    plan: note
      ? lastPlanIn(entries.filter(({at}) => at < note.at))
      : summary.plan,
    isEmpty,
    tooLarge,
    problem: isEmpty ? t('record.textMissing') : (tooLarge ?? toKeep.problem),
    /** A required answer is needed only to sign. */
    signingProblem: read(form.questions, answers).problem,
    sign: (signature: Signature) =>
      store({...noteWith(toKeep.answers), signature}),
    /** As it was typed, since tidying it would change the field under the caret. */
    autosave: () => store(noteWith(answers, true)),
  };
}

export type NoteEditing = ReturnType<typeof useNoteEditor>;
