import type {Country} from '../../domain/core/places';
import {addDays} from '../../domain/core/time';
import type {Answers} from '../../domain/core/forms/form';
import {CASELOAD, type Regular} from './caseload';

/** Made-up details, in the caseload's order: second surname, sex, year of birth, civil status, occupation, and whom to call. */
const PEOPLE = [
  'Salcedo|female|1995|single|Diseñadora de producto|Ana Mora|Hermana',
  'Ferrer|male|1986|married|Jefe de proyectos|Irene Camps|Esposa',
  'Rúa|female|1999|single|Auxiliar contable|Gloria Rúa|Madre',
  'Mejía|male|1982|married|Abogado|Catalina Uribe|Esposa',
  'Parra|female|2001|single|Estudiante de maestría|Hernán Quiroga|Padre',
  'Rojas|male|1991|partnered|Desarrollador de software|David Lozano|Pareja',
  'Córdoba|female|1989|partnered|Enfermera|Wilson Rentería|Pareja',
  'Cárdenas|male|1978|separated|Comerciante|Nubia Pineda|Hermana',
  'Botero|female|1994|single|Consultora|Sofía Jaramillo|Amiga',
  'Henao|male|2002|single|Estudiante de ingeniería|Beatriz Henao|Madre',
  'Ospina|female|1984|separated|Docente|Rocío Ospina|Madre',
  'Giraldo|male|1993|single|Arquitecto|Laura Montoya|Hermana',
  'Tapia|female|1990|married|Gerente de tienda|Emilio Cruz|Esposo',
  'Díaz|female|1961|widowed|Pensionada|Andrea Gómez|Hija',
  'Vargas|male|1997|single|Músico|Marta Vargas|Madre',
  'Araya|female|1996|partnered|Periodista|Josefa Muñoz|Pareja',
  'Toro|male|2000|single|Cocinero|Elvia Toro|Madre',
  'Murillo|male|1985|married|Supervisor de planta|Yolanda Asprilla|Esposa',
  'Niño|other|1998|single|Ilustración editorial|Cris Bernal|Amistad',
  'Quispe|female|1992|single|Analista de datos|Rosa Quispe|Madre',
  'Marín|male|1975|married|Contador|Patricia León|Esposa',
  'Vélez|female|1988|partnered|Odontóloga|Esteban Ruiz|Pareja',
  'Erazo|male|1990|single|Fotógrafo|Inés Erazo|Madre',
  'Suárez|female|1980|married|Directora de colegio|Jorge Amaya|Esposo',
  'Prieto|male|1987|separated|Conductor|Lina Soto|Hermana',
  'Cano|female|1966|married|Modista|Álvaro Ríos|Esposo',
].map(row => row.split('|'));

const PLACES: Partial<Record<Country, Answers>> = {
  ES: {
    city: 'Valencia',
    documentNumber: '00000023T',
    phone: '+34 612 34 56 78',
    contactPhone: '+34 612 34 56 79',
    insurer: 'Seguridad Social',
  },
  MX: {
    city: 'Guadalajara',
    phone: '+52 33 1234 5678',
    contactPhone: '+52 33 1234 5679',
    insurer: 'IMSS',
  },
  CL: {
    city: 'Santiago',
    phone: '+56 9 6123 4567',
    contactPhone: '+56 9 6123 4568',
    insurer: 'Fonasa',
  },
  PE: {
    city: 'Lima',
    phone: '+51 912 345 678',
    contactPhone: '+51 912 345 679',
    insurer: 'EsSalud',
  },
};

const STORIES: Record<Regular['concern'], Answers> = {
  anxiety: {
    reason:
      'Me preocupo por todo, sobre todo por equivocarme. Le doy vueltas a lo mismo durante horas y llego a la noche con un nudo en el estómago.',
    since: 'months',
    hopes:
      'Dejar de anticipar lo peor y de aplazar las conversaciones difíciles.',
    earlierTherapy: 'no',
    history: 'Gastritis desde hace dos años. Mi madre ha tenido ansiedad.',
    takesMedication: 'no',
    substances: 'Una o dos cervezas algún fin de semana.',
  },
  burnout: {
    reason:
      'Trabajo once horas al día y aun así siento que no rindo. Me irrito por nada y dejé el deporte y a mis amistades.',
    since: 'years',
    hopes: 'Recuperar las tardes y descansar sin culpa.',
    earlierTherapy: 'yes',
    history: 'Migrañas. Fui unos meses a terapia tras la muerte de mi abuelo.',
    takesMedication: 'yes',
    medication: 'Naproxeno 500 mg, solo cuando tengo migraña.',
  },
  panic: {
    reason:
      'Tres veces este mes se me aceleró el corazón y sentí que me faltaba el aire. La primera fue en el transporte público, y ahora lo evito.',
    since: 'weeks',
    hopes: 'Volver a moverme por la ciudad sin miedo.',
    earlierTherapy: 'no',
    history:
      'Fui a urgencias la primera vez. El electrocardiograma salió normal.',
    takesMedication: 'no',
    substances: 'Dejé el café hace dos semanas.',
  },
  sleep: {
    reason:
      'Tardo más de una hora en dormirme y me despierto de madrugada. De día me cuesta concentrarme.',
    since: 'months',
    hopes: 'Dormir de corrido sin depender de nada.',
    earlierTherapy: 'no',
    history: 'Hipotiroidismo, controlado.',
    takesMedication: 'yes',
    medication: 'Levotiroxina 50 mcg en ayunas.',
    substances: 'Tres o cuatro cafés al día.',
  },
};

export function answersOf(regular: Regular): Answers & {fullName: string} {
  const {name, concern, country = 'CO'} = regular;
  const at = CASELOAD.indexOf(regular);
  const [surname, sex, year, civilStatus, occupation, contact, relation] =
    PEOPLE[at]!;
  const oneOf = (...choices: string[]) => choices[at % choices.length]!;

  return {
    fullName: `${name} ${surname}`,
    documentType: 'national',
    documentNumber: String(99_000_417 + at * 7919),
    birthDate: addDays(`${year}-03-14`, at * 11),
    sex: sex!,
    civilStatus: civilStatus!,
    city: oneOf('Bogotá', 'Cali', 'Medellín', 'Bogotá', 'Manizales'),
    address: `Calle de los ${oneOf('Arrayanes', 'Almendros', 'Cedros')} ${12 + at}, apto. ${302 + at}`,
    phone: `+57 310 12345${10 + at}`,
    occupation: occupation!,
    insurer: `${oneOf('Sura', 'Sanitas', 'Compensar')}, cotizante`,
    contactName: contact!,
    contactRelation: relation!,
    contactPhone: `+57 300 12345${67 + at}`,
    ...PLACES[country],
    ...STORIES[concern],
  };
}
