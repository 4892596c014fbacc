import {REQUIRED_CONSENTS} from '../../../domain/account/consent';
import {
  chooseMatches,
  matchTherapistsCall,
} from '../../../domain/directory/matching/matches';
import {fitFor} from '../../../domain/directory/matching/ranking';
import {Refusal} from '../../../domain/refusal';
import {requireConsents, writeWithConsents} from '../account/consents';
import {adviseOnMatches} from '../assistant/adviseOnMatches';
import {savedMatches} from '../collections';
import {handle} from '../core/endpoint';
import {readFormerTherapists, readResponse} from './matchInputs';
import {readRates} from './rates/table';
import {readShortlist} from './shortlist';

export const matchTherapists = handle(
  matchTherapistsCall,
  async (context, patient) => {
    const {db} = context;
    const [response, former, rates] = await Promise.all([
      readResponse(db, patient.id),
      readFormerTherapists(db, patient.id),
      readRates(db),
      requireConsents(context, patient.id, REQUIRED_CONSENTS),
    ]);
    if (!response) {
      throw new Refusal('notFound');
    }

    const {answers, answeredAt} = response;
    const now = context.now();
    const fitOf = fitFor(answers, patient, rates, now);
    const shortlist = await readShortlist(context, fitOf, now, former);
    const advice = await adviseOnMatches(context, patient, answers, shortlist);
    const chosen = chooseMatches(shortlist, advice);

    const needed = REQUIRED_CONSENTS.concat(advice ? ['assistant'] : []);
    await writeWithConsents(context, patient.id, needed, transaction =>
      transaction.set(savedMatches(db).doc(patient.id), {
        patientId: patient.id,
        summary: chosen.summary,
        picks: chosen.matches.map(({listing, score, reason}) => ({
          therapistId: listing.id,
          score,
          reason,
        })),
        answeredAt,
        createdAt: now,
      }),
    );
    return chosen;
  },
);
