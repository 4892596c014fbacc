import type {Country} from '../../domain/core/places';
import {DAY, HOUR, MINUTE, startOfDate, WEEK} from '../../domain/core/time';
import type {Concern} from './courses';

export const THERAPIST = {
  id: 'camila-restrepo',
  displayName: 'Camila Restrepo',
  timezone: 'America/Bogota',
};

/** No session falls this soon, which leaves room for the one that the preview's panel starts. */
export const KEPT_CLEAR = 70 * MINUTE;

/** A patient of the sample practice, and the hour that they come at. */
export interface Regular {
  name: string;
  concern: Concern;
  /** Monday is 1. */
  weekday: number;
  hour: number;
  /** Their first and last sessions, in weeks from now. Week 0 is the coming seven days. */
  weeks: [first: number, last: number];
  everyWeeks?: 2;
  country?: Country;
  plan?: {fromWeek: number; sessions: number; priceMinor?: number};
}

const regular = (
  name: string,
  concern: Concern,
  [weekday, hour]: [number, number],
  weeks: Regular['weeks'],
  more?: Pick<Regular, 'everyWeeks' | 'country' | 'plan'>,
): Regular => ({name, concern, weekday, hour, weeks, ...more});

/** Bogotá's clocks never change, so every week is as long as the last. */
const A_MONDAY = startOfDate('2024-01-01', THERAPIST.timezone);

export function startIn(
  week: number,
  {weekday, hour}: Regular,
  now: number,
): number {
  const once = A_MONDAY + (weekday - 1) * DAY + hour * HOUR;
  return once + (Math.ceil((now + KEPT_CLEAR - once) / WEEK) + week) * WEEK;
}

/** Made-up people: 25, and a last who is archived. They leave at least two hours of every working day free. */
export const CASELOAD = [
  regular('Lucía Mora', 'anxiety', [4, 17], [-9, 0], {
    plan: {fromWeek: -3, sessions: 8, priceMinor: 10_000_000},
  }),
  regular('Tomás Vidal', 'burnout', [2, 14], [-6, 0], {
    country: 'ES',
    plan: {fromWeek: 1, sessions: 6},
  }),
  regular('Valentina Ocampo', 'panic', [1, 18], [-11, 0], {
    plan: {fromWeek: -10, sessions: 12, priceMinor: 11_000_000},
  }),
  regular('Juan Pablo Arango', 'burnout', [1, 19], [-16, 0], {everyWeeks: 2}),
  regular('Daniela Quiroga', 'anxiety', [2, 18], [-3, 0]),
  regular('Santiago Beltrán', 'sleep', [3, 19], [-5, 0]),
  regular('Yesenia Mosquera', 'anxiety', [3, 15], [-12, 0], {
    everyWeeks: 2,
    plan: {fromWeek: -4, sessions: 6},
  }),
  regular('Óscar Iván Pineda', 'panic', [5, 16], [-2, 0]),
  regular('Manuela Echeverri', 'burnout', [5, 18], [-1, 0], {
    plan: {fromWeek: 0, sessions: 6},
  }),
  regular('Nicolás Zuluaga', 'anxiety', [4, 19], [0, 0]),
  regular('Ximena Carvajal', 'sleep', [2, 19], [-7, -1]),
  regular('Felipe Montoya', 'anxiety', [3, 18], [-4, -1]),
  regular('Renata Villalobos', 'burnout', [4, 18], [-2, -1], {country: 'MX'}),
  regular('Luz Marina Cifuentes', 'sleep', [1, 15], [-13, -1], {everyWeeks: 2}),
  regular('Sebastián Rincón', 'panic', [5, 19], [-9, -1], {everyWeeks: 2}),
  regular('Antonia Sepúlveda', 'anxiety', [4, 15], [-5, -1], {country: 'CL'}),
  regular('Simón Galeano', 'anxiety', [5, 17], [-2, -1]),
  regular('Jhon Fredy Palacios', 'burnout', [2, 16], [-3, -2]),
  regular('Alex Guerrero', 'anxiety', [3, 17], [-6, -2]),
  regular('Mariana Huamán', 'panic', [1, 16], [-8, -3], {country: 'PE'}),
  regular('Carlos Andrés Duque', 'burnout', [5, 14], [-10, -4]),
  regular('Paula Londoño', 'sleep', [2, 17], [-11, -6]),
  regular('Gabriel Narváez', 'anxiety', [4, 16], [-7, -7]),
  regular('Adriana Peñaloza', 'burnout', [3, 14], [-15, -8], {
    plan: {fromWeek: -13, sessions: 6},
  }),
  regular('Miguel Ángel Soto', 'panic', [1, 17], [-17, -10]),
  regular('Teresa Buitrago', 'sleep', [5, 15], [-18, -13]),
];
