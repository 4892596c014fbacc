import {z} from 'zod';
import {fold, isBlank} from '../core/text';

export const PLAN_TEXT_MAX = 2000;
export const NAME_MAX = 80;
export const MOST_PEOPLE = 10;

export const personSchema = z.object({
  name: z.string(),
  number: z.string().regex(/^[+*]?[\d ]{3,30}$/),
});

export type Person = z.infer<typeof personSchema>;

export const NOBODY: Person = {name: '', number: ''};

export const isNobody = ({name, number}: Person): boolean =>
  isBlank(name + number);

export const safetyPlanSchema = z.object({
  signs: z.string(),
  helps: z.string(),
  people: z.array(personSchema),
});

export type SafetyPlan = z.infer<typeof safetyPlanSchema>;

const EMPTY_PLAN: SafetyPlan = {signs: '', helps: '', people: []};

export const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(line => !isBlank(line));

function union<Part>(
  first: Part[],
  second: Part[],
  keyOf: (part: Part) => string,
): Part[] {
  const known = new Set(first.map(keyOf));
  return [...first, ...second.filter(part => !known.has(keyOf(part)))];
}

const joinTexts = (first: string, second: string) =>
  union(linesOf(first), linesOf(second), fold).join('\n');

/** One plan with every line and person of the versions that different phones saved. */
export const joinPlans = (versions: SafetyPlan[]): SafetyPlan =>
  versions.reduce(
    (joined, {signs, helps, people}) => ({
      signs: joinTexts(joined.signs, signs),
      helps: joinTexts(joined.helps, helps),
      people: union(
        joined.people,
        people,
        ({name, number}) => `${number}/${fold(name)}`,
      ),
    }),
    EMPTY_PLAN,
  );
