import {FieldValue, Timestamp, type Firestore} from 'firebase-admin/firestore';
import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import type {Answers} from '../../domain/core/forms/form';
import {copiesOf, filedIdOf} from '../../domain/record/intake/copies';
import {
  consentFormOf,
  intakeFormOf,
  startingConsent,
  type IntakeOffer,
} from '../../domain/record/intake/offer';
import {
  submissionOf,
  type Submission,
} from '../../domain/record/intake/submission';
import {threadIdOf, type Thread} from '../../domain/messages/thread';
import {listIn, notesOn} from '../../domain/sealing/lists';
import {threads} from '../../functions/src/collections';
import {stamped} from '../../functions/src/collections/stamped';
import type {Context} from '../../functions/src/core/context';
import {THERAPIST, type Regular} from './caseload';
import {answersOf} from './intakeAnswers';
import {sealedDocument, writeSealed} from './sealed';

const OFFER: IntakeOffer = {
  version: 1,
  consent: {
    es: `${startingConsent('es')}\n\n7. Entre sesiones\nMi terapeuta responde los mensajes de lunes a viernes, en horario de consulta. Lo que necesite más espacio lo hablaremos en la sesión.`,
  },
  questions: [
    {id: 'household', text: '¿Con quién vives?', type: 'line'},
    {
      id: 'privacy',
      text: '¿Tienes un lugar privado para las sesiones?',
      type: 'choice',
      options: [
        {id: 'si', label: 'Sí'},
        {id: 'a veces', label: 'A veces'},
        {id: 'no', label: 'No'},
      ],
    },
  ],
};

export const storeOffer = (
  db: Firestore,
  therapistId: string,
  offer: IntakeOffer,
  at: number,
) =>
  db.doc(`intakeOffers/${therapistId}_${offer.version}`).set({
    ...offer,
    therapistId,
    questions: JSON.stringify(offer.questions),
    publishedAt: Timestamp.fromMillis(at),
  });

export const writeOffer = ({db, now}: Context) =>
  storeOffer(db, THERAPIST.id, OFFER, now() - 200 * DAY);

export const intakeTo = (offer: IntakeOffer, answers: Answers) =>
  submissionOf(
    'intake',
    {form: intakeFormOf(offer, 'es'), answers},
    offer,
    'es',
  );

export const consentTo = (offer: IntakeOffer, name: string) =>
  submissionOf(
    'consent',
    {form: consentFormOf(offer, 'es'), answers: {decision: ['accept'], name}},
    offer,
    'es',
  );

/** Stores what a patient sends, and counts it as the trigger would. */
export async function storeSubmission(
  db: Firestore,
  pair: Pick<Thread, 'patientId' | 'therapistId'>,
  content: Submission,
  at = Date.now(),
) {
  const list = listIn('submissions', pair, pair.patientId);
  const [path, fields] = sealedDocument(pair.patientId, list, content, at);
  await db
    .batch()
    .set(db.doc(path), fields)
    .update(
      threads(db).doc(threadIdOf(pair)),
      stamped({'activity.submissions': FieldValue.increment(1)}),
    )
    .commit();
  return {id: db.doc(path).id, at, content};
}

/** Most have sent both, and the newest patient only today. One has sent nothing, one no consent, and one withdrew on leaving. */
export async function writeIntake(
  {db, now}: Context,
  regular: Regular,
  thread: Thread,
): Promise<void> {
  const {patientId, therapistId} = thread;
  const ours = answersOf(regular);
  const answers = {
    ...ours,
    'own-household': ['married', 'partnered'].includes(String(ours.civilStatus))
      ? 'Con mi pareja'
      : 'Con mi familia',
    'own-privacy': regular.hour < 17 ? 'a veces' : 'si',
  };
  const at =
    regular.weeks[0] === 0 ? now() - 3 * HOUR : thread.createdAt + 26 * HOUR;
  const intake = [intakeTo(OFFER, answers), at] as const;
  const consent = [
    consentTo(OFFER, answers.fullName),
    at + 4 * MINUTE,
  ] as const;
  const exceptions: Record<string, (readonly [Submission, number])[]> = {
    'simon-galeano': [],
    'manuela-echeverri': [intake],
    'gabriel-narvaez': [intake, consent, [{kind: 'withdrawal'}, at + 20 * DAY]],
  };

  const sent = [];
  for (const item of exceptions[patientId] ?? [intake, consent]) {
    sent.push(await storeSubmission(db, thread, ...item));
  }
  await Promise.all(
    copiesOf(sent, [OFFER]).map(({sourceId, content}) =>
      writeSealed(
        db,
        therapistId,
        notesOn(patientId),
        content,
        content.sentAt,
        filedIdOf(thread.id, sourceId),
      ),
    ),
  );
}
