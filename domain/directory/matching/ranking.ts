import type {User} from '../../account/user';
import {currencyOf} from '../../core/places';
import {bandsIn, type Band} from '../bands';
import {placeOf, soonestFirst} from '../browse';
import type {Rates} from '../rates';
import {isFreeThisWeek, type DirectoryRow} from '../row';
import type {Interval} from '../../scheduling/intervals';
import type {Specialty} from '../listing';
import {
  DAY,
  dayNumber,
  firstInstantFrom,
  localDate,
  WEEK,
} from '../../core/time';
import type {QuestionnaireAnswers} from './questionnaire';

const WEIGHTS = {
  specialty: 0.5,
  language: 0.2,
  budget: 0.15,
  availability: 0.15,
};
const MAIN_CONCERN_WEIGHT = 3;

/** Hours on the patient's clock in which a session starts. */
const HOURS: Record<QuestionnaireAnswers['timeOfDay'], Interval> = {
  morning: {start: 6, end: 12},
  afternoon: {start: 12, end: 18},
  evening: {start: 18, end: 24},
  any: {start: 0, end: 24},
};

/** What a card says of how a therapist meets the answers. */
export interface Grounds {
  /** The patient's needs that the therapist covers. */
  needs: Specialty[];
  /** The one that was asked for. */
  language: QuestionnaireAnswers['language'];
  withinBudget: boolean;
  /** When a slot is free in the next 7 days: at the preferred time of day, at `any` other, or never. */
  freeAt: QuestionnaireAnswers['timeOfDay'] | null;
}

/** How well one therapist suits one patient. */
export interface Fit {
  row: DirectoryRow;
  /** From 0 to 1. */
  score: number;
  band: Band;
  grounds: Grounds;
  fitsGender: boolean;
  fitsCountry: boolean;
  /** A slot in the next 7 days falls at the preferred time of day. */
  fitsTime: boolean;
}

function needsOf(answers: QuestionnaireAnswers): [Specialty, number][] {
  const needs = new Map([[answers.mainConcern, 0]]);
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
  answers: QuestionnaireAnswers,
  {timezone, country}: Pick<User, 'timezone' | 'country'>,
  rates: Rates,
  now: number,
): (row: DirectoryRow) => Fit {
  const needs = needsOf(answers);
  const preferred = hoursThisWeek(HOURS[answers.timeOfDay], timezone, now);
  const bandOf = bandsIn(currencyOf(country), rates);

  return row => {
    const covered = needs.filter(([need]) => row.specialties.includes(need));
    const band = bandOf(row);
    const bandsAbove = Math.max(0, band - answers.budget);
    const isFree = isFreeThisWeek(row, now);
    const fitsTime = preferred.some(({start, end}) =>
      row.slots.some(slot => slot >= start && slot < end),
    );
    const freeAt = fitsTime ? answers.timeOfDay : 'any';
    const score =
      WEIGHTS.specialty * (weightOf(covered) / weightOf(needs)) +
      WEIGHTS.language * Number(row.languages.includes(answers.language)) +
      WEIGHTS.budget * Math.max(0, 1 - bandsAbove / 2) +
      WEIGHTS.availability * Number(isFree);
    return {
      row,
      // Rounded, so that equal sums of different terms are a true tie.
      score: Math.round(score * 1e6) / 1e6,
      band,
      grounds: {
        needs: covered.map(([need]) => need),
        language: answers.language,
        withinBudget: bandsAbove === 0,
        freeAt: isFree ? freeAt : null,
      },
      fitsGender: answers.gender === 'any' || answers.gender === row.gender,
      fitsCountry: row.country === country,
      fitsTime,
    };
  };
}

export type TieBreakers = Pick<Fit, 'fitsGender' | 'fitsCountry'>;

export const byGenderThenCountry = (a: TieBreakers, b: TieBreakers): number =>
  Number(b.fitsGender) - Number(a.fitsGender) ||
  Number(b.fitsCountry) - Number(a.fitsCountry);

export const bestFirst = (a: Fit, b: Fit): number =>
  b.score - a.score ||
  byGenderThenCountry(a, b) ||
  Number(b.fitsTime) - Number(a.fitsTime) ||
  soonestFirst(placeOf(a.row), placeOf(b.row));
