import {sampleEnding} from '../../dev/samples/attendance';
import {consentTo, intakeTo} from '../../dev/samples/intakes';
import {writeNotes} from '../../dev/samples/notes';
import {sealedDocument} from '../../dev/samples/sealed';
import {DAY} from '../../domain/core/time';
import {STARTING_INTAKE_OFFER} from '../../domain/record/intake/offer';
import {notesOn} from '../../domain/sealing/lists';
import {addendumTo, signedNote} from './record';

/** A patient with three sessions held, one missed and one to come, and every kind of entry. */
export async function patientInCare(server, therapist) {
  const {db} = server.context;
  const patient = await server.patient();
  const ago = days => Date.now() - days * DAY;
  const held = [];
  for (const days of [28, 21, 14, 7]) {
    const {id} = await server.session(patient, therapist, ago(days));
    const missed = days === 14 ? {patient: 0, therapist: 15} : undefined;
    const {status, attendance} = sampleEnding(ago(days), missed);
    await db.doc(`bookings/${id}`).update({status, attendance});
    held.push(...(missed ? [] : [await server.read(`bookings/${id}`)]));
  }
  await server.session(patient, therapist, ago(-2));
  await writeNotes(server.context, 'anxiety', held);

  async function write(content, days) {
    const list = notesOn(patient.id);
    const [path, fields] = sealedDocument(
      therapist.id,
      list,
      content,
      ago(days),
    );
    await db.doc(path).set(fields);
    return db.doc(path).id;
  }
  const fullName = 'Elena Paz Wałęsa';
  const intake = intakeTo(STARTING_INTAKE_OFFER, {
    fullName,
    documentType: 'national',
    documentNumber: '1.020.304.050',
    birthDate: '1995-03-14',
    sex: 'female',
    city: 'Bogotá',
    phone: '+573001234567',
    occupation: 'Arquitecta',
    reason: 'No duermo desde que cambié de trabajo.',
    takesMedication: 'no',
  });
  await write({...intake, filledBy: 'patient', sentAt: ago(30)}, 30);
  await write(
    {...consentTo(STARTING_INTAKE_OFFER, fullName), sentAt: ago(29)},
    29,
  );
  const before = [{id: 'brought', label: 'Lo que trajo', text: 'Duerme mal'}];
  const note = await write(
    signedNote(
      {brought: 'Llamó: duerme mejor 🙂', remarks: 'Sospecho un duelo'},
      {edits: [{at: ago(3), before}]},
    ),
    3,
  );
  await write(addendumTo(note, 'Fueron cinco noches'), 2);
  await write(addendumTo(note, 'Llevar a supervisión', {private: true}), 1);
  return patient;
}
