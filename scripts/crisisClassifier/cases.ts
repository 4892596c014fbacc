import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

export interface Case {
  text: string;
  crisis: boolean;
}

export interface TrainingCases {
  /** Each of these must come out right. */
  required: Case[];
  others: Case[];
}

export const readCases = (name: string): Case[] =>
  readFileSync(`test/cases/crisis-${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

export const trainingCases = (): TrainingCases => ({
  required: ['kinds', 'phrases', 'messages'].flatMap(readCases),
  others: readCases('training'),
});

/** Kept beside the weights, to tell when the cases have changed since. */
export const digestOf = (cases: TrainingCases): string =>
  createHash('sha256').update(JSON.stringify(cases)).digest('hex');
