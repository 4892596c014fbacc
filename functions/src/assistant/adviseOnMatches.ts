import {z} from 'zod';
import type {User} from '../../../domain/account/user';
import {DAY} from '../../../domain/core/time';
import type {
  Candidate,
  MatchAdvice,
} from '../../../domain/directory/matching/matches';
import type {QuestionnaireAnswers} from '../../../domain/directory/matching/questionnaire';
import {hasConsents} from '../account/consents';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {matchInstructions} from './instructions';

const sentence = (most: number) => z.string().trim().min(1).max(most);

/** A short label is easier for a model to copy than an id, and says nothing about anyone. */
const labelOf = (index: number) => `t${index + 1}`;

/** Only numbers and fixed choices: a name or a bio could carry instructions to the model. */
const briefOf = (
  answers: QuestionnaireAnswers,
  shortlist: Candidate[],
  now: number,
) => ({
  questionnaire: answers,
  candidates: shortlist.map(
    ({listing, nextSlot, score, band, fitsTime}, index) => ({
      id: labelOf(index),
      score,
      specialties: listing.specialties,
      languages: listing.languages,
      gender: listing.gender,
      priceBand: band,
      freeThisWeek: nextSlot !== null && nextSlot < now + 7 * DAY,
      worksAtPreferredTime: fitsTime,
    }),
  ),
});

export type MatchBrief = ReturnType<typeof briefOf>;

/**
 * The assistant's summary, picks and reasons. Null without consent or on any
 * failure, and the formula's ranking is then used.
 */
export async function adviseOnMatches(
  context: Context,
  patient: User,
  answers: QuestionnaireAnswers,
  shortlist: Candidate[],
): Promise<MatchAdvice | null> {
  const ids = new Map(
    shortlist.map(({listing}, index) => [labelOf(index), listing.id]),
  );
  try {
    if (
      ids.size === 0 ||
      !(await hasConsents(context, patient.id, ['assistant']))
    ) {
      return null;
    }
    const {summary, picks} = await context.model.ask({
      name: 'matches',
      instructions: matchInstructions(patient.language),
      turns: [
        {
          role: 'user',
          text: JSON.stringify(briefOf(answers, shortlist, context.now())),
        },
      ],
      answer: z.object({
        summary: sentence(400),
        picks: z.array(
          z.object({id: z.enum([...ids.keys()]), reason: sentence(200)}),
        ),
      }),
      timeoutMs: context.settings.ASSISTANT_MATCH_WAIT_MS,
    });
    return {
      summary,
      picks: picks.map(({id, reason}) => ({
        therapistId: ids.get(id) ?? id,
        reason,
      })),
    };
  } catch (failure) {
    logFailure('adviseOnMatches', failure);
    return null;
  }
}
