import type {
  Answers,
  FilledForm,
  Question,
  QuestionType,
} from '../../core/forms/form';
import type {es} from './text/es';

export type WorksheetWords = typeof es;

export const WORKSHEETS = [
  'weeklyCheckIn',
  'thoughtRecord',
  'activityPlan',
  'sleepDiary',
  'exposureLadder',
] as const;

export type WorksheetName = (typeof WORKSHEETS)[number];

const ACTIVITIES = 5;
const RUNGS = 8;
const MINUTES = {min: 0, max: 720};
/** In characters. With every answer this long, a worksheet still fits its envelope. */
const LONGEST = 1500;

const ask = (
  id: string,
  type: QuestionType,
  text: string,
  more: Partial<Question> = {},
): Question => ({
  id,
  type,
  text,
  ...(type === 'text' && {maxLength: LONGEST}),
  ...more,
});

const under = (section: string, questions: Question[]) =>
  questions.map(question => ({...question, section}));

/** By position, so that an answer means the same in every language. */
const optionsIn = (labels: string) =>
  labels.split(',').map((label, at) => ({id: String(at), label}));

const numbered = (text: string, number: number) =>
  text.replace('{number}', String(number));

const counting = (count: number, questions: (number: number) => Question[]) =>
  Array.from({length: count}, (_, at) => questions(at + 1)).flat();

/** The first of a series always shows, and each later one once the one before has an answer. */
const inSeries = (name: string, number: number, hint: string) =>
  number === 1 ? {hint} : {shownAfter: `${name}${number - 1}`};

export const QUESTIONS: {
  [Name in WorksheetName]: (words: WorksheetWords[Name]) => Question[];
} = {
  weeklyCheckIn: words => [
    ask('mood', 'rating', words.mood, {hint: words.badToGood}),
    ask('tension', 'rating', words.tension, {hint: words.tensionHint}),
    ask('sleep', 'rating', words.sleep, {hint: words.badToGood}),
    ask('helped', 'text', words.helped),
    ask('topic', 'text', words.topic),
  ],

  thoughtRecord: words => [
    ...under(words.moment, [
      ask('situation', 'text', words.situation, {hint: words.situationHint}),
      ask('emotion', 'line', words.emotion, {hint: words.emotionHint}),
      ask('before', 'rating', words.before, {hint: words.strength}),
    ]),
    ...under(words.thinking, [
      ask('thought', 'text', words.thought, {hint: words.thoughtHint}),
      ask('inFavour', 'text', words.inFavour),
      ask('against', 'text', words.against),
    ]),
    ...under(words.anotherLook, [
      ask('alternative', 'text', words.alternative, {
        hint: words.alternativeHint,
      }),
      ask('after', 'rating', words.after, {hint: words.strength}),
    ]),
  ],

  activityPlan: words =>
    counting(ACTIVITIES, number => {
      const shownAfter = `activity${number}`;
      return under(numbered(words.section, number), [
        ask(
          shownAfter,
          'line',
          words.activity,
          inSeries('activity', number, words.activityHint),
        ),
        ask(`day${number}`, 'choices', words.day, {
          options: optionsIn(words.days),
          shownAfter,
        }),
        ask(`time${number}`, 'time', words.time, {shownAfter}),
        ask(`outcome${number}`, 'choice', words.outcome, {
          options: optionsIn(words.outcomes),
          shownAfter,
        }),
        ask(`worth${number}`, 'rating', words.worth, {
          hint: words.worthHint,
          shownAfter: `outcome${number}`,
        }),
      ]);
    }),

  sleepDiary: words => [
    ...under(words.night, [
      ask('bedtime', 'time', words.bedtime, {placeholder: '23:00'}),
      ask('onset', 'number', words.onset, {range: MINUTES}),
      ask('wakings', 'choice', words.wakings, {
        options: optionsIn(words.wakingCounts),
      }),
      ask('awake', 'number', words.awake, {range: MINUTES}),
    ]),
    ...under(words.morning, [
      ask('woke', 'time', words.woke, {placeholder: '07:00'}),
      ask('rose', 'time', words.rose, {placeholder: '07:00'}),
      ask('rest', 'rating', words.rest, {hint: words.restHint}),
    ]),
    ...under(words.dayBefore, [
      ask('habits', 'choices', words.habits, {
        options: optionsIn(words.habitNames),
      }),
      ask('remarks', 'text', words.remarks),
    ]),
  ],

  exposureLadder: words => [
    ...under(words.aim, [ask('goal', 'line', words.goal)]),
    ...under(
      words.ladder,
      counting(RUNGS, number => [
        ask(
          `rung${number}`,
          'line',
          numbered(words.rung, number),
          inSeries('rung', number, words.rungHint),
        ),
        ask(`fear${number}`, 'rating', numbered(words.fear, number), {
          hint: words.fearHint,
          shownAfter: `rung${number}`,
        }),
      ]),
    ),
    ...under(words.practice, [
      ask('tried', 'line', words.tried),
      ask('peak', 'rating', words.peak, {
        hint: words.fearHint,
        shownAfter: 'tried',
      }),
      ask('end', 'rating', words.end, {
        hint: words.fearHint,
        shownAfter: 'tried',
      }),
      ask('learned', 'text', words.learned, {shownAfter: 'tried'}),
    ]),
  ],
};

/** What a worksheet starts with when it is done again: a ladder's goal and rungs. Fear is rated afresh. */
export const carriedOver = ({form, answers}: FilledForm): Answers =>
  Object.fromEntries(
    Object.entries(answers).filter(
      ([id]) => form.id === 'exposureLadder' && /^(goal|rung\d+)$/.test(id),
    ),
  );
