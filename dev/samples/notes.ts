import {randomUUID} from 'node:crypto';
import type {Booking} from '../../domain/booking/booking';
import {HOUR, MINUTE} from '../../domain/core/time';
import type {Answers} from '../../domain/core/forms/form';
import type {EntryContent, Note, Signature} from '../../domain/record/entry';
import {templateOf, type TemplateId} from '../../domain/record/templates';
import {notesOn} from '../../domain/sealing/lists';
import type {Context} from '../../functions/src/core/context';
import {es} from '../../src/i18n/text/record/noteTemplates';
import {COURSES, DISCHARGE, RISK_ASSESSMENT, type Concern} from './courses';
import {sealedDocument} from './sealed';
import {sampleLicense} from './therapists';

export const sampleSignature = (id: string, name: string): Signature => ({
  name,
  licenseNumber: sampleLicense(id),
  licenseCountry: 'CO',
});

export const sampleNote = (
  template: TemplateId,
  answers: Answers,
  more?: Partial<Note>,
): Note => ({
  kind: 'note',
  form: templateOf(template, es),
  answers,
  bookingId: null,
  edits: [],
  ...more,
});

/** Their last session's note is still to be signed. */
const UNSIGNED = ['tomas-vidal', 'daniela-quiroga'];

const LAST_WORDS: Record<string, [TemplateId, Answers]> = {
  'jhon-fredy-palacios': ['risk', RISK_ASSESSMENT],
  'teresa-buitrago': ['discharge', DISCHARGE],
};

/** A note for each session, a diagnosis and goals. `attended` is one patient's completed sessions, oldest first. */
export async function writeNotes(
  {db}: Context,
  concern: Concern,
  attended: Booking[],
) {
  const {assessment, diagnosis, goals, sessions} = COURSES[concern];
  const batch = db.batch();
  const subjects = randomUUID();

  attended.forEach((session, number) => {
    const {id: bookingId, therapistId, therapistName, patientId} = session;
    const signature = sampleSignature(therapistId, therapistName);
    const isLast = number === attended.length - 1;
    let at = session.startAt + 52 * MINUTE;
    function write(content: EntryContent, after = MINUTE) {
      at = Math.min(at + after, Date.now());
      const [path, fields] = sealedDocument(
        therapistId,
        notesOn(patientId),
        content,
        at,
      );
      batch.set(db.doc(path), fields);
      return db.doc(path).id;
    }
    const diagnose = (state: 'provisional' | 'confirmed') =>
      write({
        kind: 'diagnosis',
        subjectId: subjects,
        ...diagnosis,
        state,
        signature,
      });
    const setGoal = (text: string, state: 'active' | 'achieved') =>
      write({
        kind: 'goal',
        subjectId: subjects + goals.indexOf(text),
        text,
        state,
        signature,
      });

    if (number === 0) {
      diagnose('provisional');
      goals.forEach(goal => setGoal(goal, 'active'));
    } else if (number === 2) {
      diagnose('confirmed');
    } else if (number === 6) {
      setGoal(goals[0]!, 'achieved');
    }

    const [brought, worked, plan] =
      sessions[Math.min(number, sessions.length) - 1] ?? [];
    const note =
      brought && worked && plan
        ? sampleNote('progress', {brought, worked, signs: 'absent', plan})
        : sampleNote('assessment', {...assessment, signs: 'absent'});
    const waits = isLast && UNSIGNED.includes(patientId);
    const entryId = write({...note, bookingId, ...(!waits && {signature})});

    const last = isLast && LAST_WORDS[patientId];
    if (last) {
      write(sampleNote(...last, {signature}));
    } else if (isLast && patientId === 'lucia-mora') {
      const text = 'Escribió para pedir el registro en PDF.';
      write({kind: 'addendum', entryId, text, signature}, 15 * HOUR);
    }
  });
  await batch.commit();
}
