import {
  highestScoreFirst,
  reopenMatchesCall,
} from '../../../domain/directory/matching/matches';
import {fitFor} from '../../../domain/directory/matching/ranking';
import {savedMatches} from '../collections';
import {handle} from '../core/endpoint';
import {readFormerTherapists, readResponse} from './matchInputs';
import {readCurrentOffers} from './rows';

/** The same people as last time, with today's price, next slot and score. */
export const reopenMatches = handle(
  reopenMatchesCall,
  async ({db, now}, patient) => {
    const [document, response, former] = await Promise.all([
      savedMatches(db).doc(patient.id).get(),
      readResponse(db, patient.id),
      readFormerTherapists(db, patient.id),
    ]);
    const saved = document.data();
    if (!saved || !response || saved.answeredAt !== response.answeredAt) {
      return null;
    }

    const picks = new Map(saved.picks.map(pick => [pick.therapistId, pick]));
    former.forEach(id => picks.delete(id));
    const fitOf = fitFor(response.answers, patient.timezone, now());
    const current = await readCurrentOffers(db, [...picks.keys()], now());
    const matches = current.map(({offer, row}) => {
      const {score} = fitOf(row);
      const pick = picks.get(row.id);
      // A reason explains the score that it was written for.
      return {
        ...offer,
        score,
        reason: pick?.score === score ? pick.reason : '',
      };
    });
    return {summary: saved.summary, matches: matches.sort(highestScoreFirst)};
  },
);
