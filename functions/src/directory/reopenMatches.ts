import {
  highestScoreFirst,
  reopenMatchesCall,
} from '../../../domain/directory/matching/matches';
import {
  byGenderThenCountry,
  fitFor,
} from '../../../domain/directory/matching/ranking';
import {savedMatches} from '../collections';
import {handle} from '../core/endpoint';
import {readFormerTherapists, readResponse} from './matchInputs';
import {readRates} from './rates/table';
import {readCurrentTherapists} from './rows';

/** The same people as last time, with today's price, next slot and score. */
export const reopenMatches = handle(
  reopenMatchesCall,
  async (context, patient) => {
    const {db, now} = context;
    const [document, response, former, rates] = await Promise.all([
      savedMatches(db).doc(patient.id).get(),
      readResponse(db, patient.id),
      readFormerTherapists(db, patient.id),
      readRates(db),
    ]);
    const saved = document.data();
    if (!saved || !response) {
      return null;
    }

    const isCurrent = saved.answeredAt === response.answeredAt;
    const picks = new Map(saved.picks.map(pick => [pick.therapistId, pick]));
    former.forEach(id => picks.delete(id));
    const fitOf = fitFor(response.answers, patient, rates, now());
    const current = await readCurrentTherapists(
      context,
      [...picks.keys()],
      now(),
    );
    current.sort((a, b) => byGenderThenCountry(fitOf(a.row), fitOf(b.row)));
    const matches = current.map(({therapist, row}) => {
      const pick = picks.get(row.id);
      const fit = fitOf(row);
      // Earlier answers are not kept, so their scores stay as they were.
      const {score} = isCurrent || !pick ? fit : pick;
      // A reason explains the score that it was written for.
      return {
        ...therapist,
        score,
        grounds: fit.grounds,
        reason: pick?.score === score ? pick.reason : '',
      };
    });
    return {
      summary: saved.summary,
      matches: matches.sort(highestScoreFirst),
      ...(!isCurrent && {fromEarlierAnswers: true as const}),
    };
  },
);
