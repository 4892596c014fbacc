import {writeSealed} from '../../dev/samples/sealed';
import {SAFETY_PLAN, sharedBetween} from '../../domain/sealing/lists';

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
    sharedBetween(
      collection,
      {patientId: patient.id, therapistId: therapist.id},
      patient.id,
    ),
    content,
  );
