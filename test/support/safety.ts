import {writeSealed} from '../../dev/samples/sealed';
import {SAFETY_PLAN, messagesOf, listIn} from '../../domain/sealing/lists';
import {refreshLastMessage} from '../../functions/src/messages/lastMessage';
import {newThread} from '../../domain/messages/lifecycle';
import {threads} from '../../functions/src/collections';
import {stamped} from '../../functions/src/collections/stamped';

export const ANA = {name: 'Ana, mi hermana', number: '+57 300 1234567'};

export const PLAN = {
  signs: 'Dejo de contestar mensajes\nDuermo menos de cinco horas',
  helps: 'Caminar con música\nUna ducha larga',
  people: [ANA],
};

export const DETAILS = {
  country: 'CO',
  address: 'Calle 45 n.º 22-10, apto. 302, Bogotá',
  contact: ANA,
};

export const storePlan = ({db}, patient, plan = PLAN) =>
  writeSealed(db, patient.id, SAFETY_PLAN, plan);

export const storeShared = ({db}, patient, therapist, collection, content) =>
  writeSealed(
    db,
    patient.id,
    listIn(
      collection,
      {patientId: patient.id, therapistId: therapist.id},
      patient.id,
    ),
    content,
  );

/** A new patient of this therapist's, whose messages are still unread. */
export async function patientWhoSaid(
  server,
  therapist,
  {texts, at = Date.now() - texts.length, ...sample},
) {
  const {db} = server.context;
  const patient = await server.patient(sample);
  const thread = newThread(
    {
      patientId: patient.id,
      patientName: patient.displayName,
      therapistId: therapist.id,
      therapistName: therapist.displayName,
    },
    at,
  );
  await threads(db).doc(thread.id).set(stamped(thread));
  const list = messagesOf(thread, patient.id);
  await Promise.all(
    texts.map((text, turn) =>
      writeSealed(db, patient.id, list, {text}, at + turn),
    ),
  );
  await refreshLastMessage(server.context, thread.id);
  return patient;
}
