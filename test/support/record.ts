import {sampleNote} from '../../dev/samples/notes';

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

const filed = (kind, answers, more?) => ({
  kind,
  form: {
    id: kind,
    title: kind,
    questions: Object.keys(answers).map(id => ({id, text: id})),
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
