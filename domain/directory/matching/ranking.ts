import {placeOf, soonestFirst} from '../browse';
import {WEEK, isFreeThisWeek, type Row} from '../row';
import type {Interval} from '../../scheduling/intervals';
import type {Specialty} from '../listing';
import {DAY, dayNumber, firstInstantFrom, localDate} from '../../core/time';
import type {Answers} from './questionnaire';

const WEIGHTS = {
  specialty: 0.5,
  language: 0.2,
  budget: 0.15,
  availability: 0.15,
};
const MAIN_CONCERN_WEIGHT = 3;

/** Hours on the patient's clock in which a session starts. */
const HOURS: Record<Answers['timeOfDay'], Interval> = {
  morning: {start: 6, end: 12},
  afternoon: {start: 12, end: 18},
  evening: {start: 18, end: 24},
  any: {start: 0, end: 24},
};

/** How well one therapist suits one patient. */
export interface Fit {
  row: Row;
  /** From 0 to 1. */
  score: number;
  fitsGender: boolean;
  /** A slot in the next 7 days falls at the preferred time of day. */
  fitsTime: boolean;
}

function needsOf(answers: Answers): [Specialty, number][] {
  const needs = new Map<Specialty, number>();
  if (answers.secondConcern !== 'none') {
    needs.set(answers.secondConcern, 1);
  }
  if (answers.anxiety >= 4) {
    needs.set('anxiety', 1);
  }
  if (answers.mood <= 2) {
    needs.set('depression', 1);
  }
  return [...needs.set(answers.mainConcern, MAIN_CONCERN_WEIGHT)];
}

const weightOf = (needs: [Specialty, number][]): number =>
  needs.reduce((sum, [, weight]) => sum + weight, 0);

function hoursThisWeek(
  {start, end}: Interval,
  timeZone: string,
  now: number,
): Interval[] {
  const today = dayNumber(localDate(now, timeZone));
  return Array.from({length: WEEK / DAY + 1}, (_, ahead) => ({
    start: firstInstantFrom(today + ahead, start * 60, timeZone),
    end: Math.min(
      firstInstantFrom(today + ahead, end * 60, timeZone),
      now + WEEK,
    ),
  }));
}

/** The matching formula, for one patient's answers. */
export function fitFor(
  answers: Answers,
  timeZone: string,
  now: number,
): (row: Row) => Fit {
  const needs = needsOf(answers);
  const preferred = hoursThisWeek(HOURS[answers.timeOfDay], timeZone, now);

  return row => {
    const covered = needs.filter(([need]) => row.specialties.includes(need));
    const bandsAbove = Math.max(0, row.band - answers.budget);
    const score =
      WEIGHTS.specialty * (weightOf(covered) / weightOf(needs)) +
      WEIGHTS.language * Number(row.languages.includes(answers.language)) +
      WEIGHTS.budget * Math.max(0, 1 - bandsAbove / 2) +
      WEIGHTS.availability * Number(isFreeThisWeek(row, now));
    return {
      row,
      // Rounded, so that equal sums of different terms are a true tie.
      score: Math.round(score * 1e6) / 1e6,
      fitsGender: answers.gender === 'any' || answers.gender === row.gender,
      fitsTime: preferred.some(({start, end}) =>
        row.slots.some(slot => slot >= start && slot < end),
      ),
    };
  };
}

export const bestFirst = (a: Fit, b: Fit): number =>
  b.score - a.score ||
  Number(b.fitsGender) - Number(a.fitsGender) ||
  Number(b.fitsTime) - Number(a.fitsTime) ||
  soonestFirst(placeOf(a.row), placeOf(b.row));
