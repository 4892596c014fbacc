import {sampleNote} from '../../dev/samples/notes';
import {writeSealed} from '../../dev/samples/sealed';
import {NOTE_TEMPLATES, notesOn} from '../../domain/sealing/lists';

export const SIGNATURE = {
  name: 'Sara Quintero',
  licenseNumber: '148302',
  licenseCountry: 'CO',
};

export const signedNote = (answers, more?) =>
  sampleNote('progress', answers, {signature: SIGNATURE, ...more});

const signed = content => ({...content, signature: SIGNATURE});

export const addendumTo = (entryId, text, more?) =>
  signed({kind: 'addendum', entryId, text, ...more});

export const diagnosisOf = (text, state = 'confirmed') =>
  signed({kind: 'diagnosis', subjectId: text, code: 'F41.1', text, state});

export const goalOf = (text, state = 'active') =>
  signed({kind: 'goal', subjectId: text, text, state});

const QUESTIONS = {
  name: {text: 'Nombre completo'},
  birthDate: {text: 'Fecha de nacimiento', type: 'birthDate'},
  city: {text: 'Ciudad'},
  reason: {text: 'Motivo'},
};

const filed = (kind, answers, more?) => ({
  kind,
  form: {
    id: kind,
    title: kind,
    questions: Object.keys(answers).map(id => ({id, ...QUESTIONS[id]})),
  },
  answers,
  sentAt: 1,
  ...more,
});

export const intakeOf = answers =>
  filed('intake', answers, {filledBy: 'patient'});

export const consentOf = name => filed('consent', {name});

/** One entry of each kind that is locked from its first write. */
export const finalEntries = text => [
  signedNote({brought: text}),
  addendumTo('note', text),
  diagnosisOf(text),
  goalOf(text),
  intakeOf({reason: text}),
  consentOf(text),
  {kind: 'withdrawal', sentAt: 1},
];

/** Stores those, and a template of the therapist's own. */
export const storeRecord = (db, therapist, patient, text) =>
  Promise.all([
    ...finalEntries(text).map(entry =>
      writeSealed(db, therapist.id, notesOn(patient.id), entry),
    ),
    writeSealed(db, therapist.id, NOTE_TEMPLATES, {title: text, questions: []}),
  ]);

export async function signNote(phone) {
  await phone.button('Firmar').click();
  await phone.button('Sí, firmar').click();
}

export async function addAddendum(phone, text) {
  await phone.button('Añadir una adenda').click();
  await phone.field('Qué quieres añadir o corregir').fill(text);
  await phone.button('Firmar la adenda').click();
}

export async function addDiagnosis(phone, code, text) {
  await phone.button('Añadir un diagnóstico').click();
  await phone.field('Código CIE').fill(code);
  await phone.field('Nombre del diagnóstico').fill(text);
  await phone.button('Firmar y guardar').click();
}

export async function addGoal(phone, text) {
  await phone.button('Añadir un objetivo').click();
  await phone.field('Qué se quiere lograr').fill(text);
  await phone.button('Firmar y guardar').click();
}

/** From a note's editor, up to Save. */
export async function beginTemplate(phone, title, question) {
  await phone.button('Tus plantillas').click();
  await phone.button('Nueva plantilla').click();
  await phone.field('Nombre de la plantilla').fill(title);
  await phone.button('Añadir una pregunta').click();
  await phone.field('Texto de la pregunta').fill(question);
}
