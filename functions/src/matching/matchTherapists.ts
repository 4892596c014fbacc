import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import {
  chooseMatches,
  matchTherapistsCall,
} from '../../../domain/matching/matches';
import {fitFor} from '../../../domain/matching/ranking';
import {Refusal} from '../../../domain/refusal';
import {requireConsents} from '../account/consents';
import {handle} from '../core/endpoint';
import {keptMatches, readAnswers} from './collections';
import {readShortlist} from './shortlist';

export const matchTherapists = handle(
  matchTherapistsCall,
  async (context, patient) => {
    const {db} = context;
    const [answers] = await Promise.all([
      readAnswers(db, patient.id),
      requireConsents(context, patient.id, REQUIRED_CONSENTS),
    ]);
    if (!answers) {
      throw new Refusal('notFound');
    }

    const now = context.now();
    const fitOf = fitFor(answers, patient.timezone, now);
    const shortlist = await readShortlist(db, fitOf, now);
    const chosen = chooseMatches(shortlist);

    await keptMatches(db)
      .doc(patient.id)
      .set({
        patientId: patient.id,
        summary: chosen.summary,
        picks: chosen.matches.map(({listing, score, reason}) => ({
          therapistId: listing.id,
          score,
          reason,
        })),
        createdAt: now,
      });
    return chosen;
  },
);
