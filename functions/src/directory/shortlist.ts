import type {ListedTherapist} from '../../../domain/directory/browse';
import {
  MATCH_COUNT,
  SHORTLIST_COUNT,
  type Candidate,
} from '../../../domain/directory/matching/matches';
import {bestFirst, type Fit} from '../../../domain/directory/matching/ranking';
import type {DirectoryRow} from '../../../domain/directory/row';
import type {Context} from '../core/context';
import {readCurrentTherapists, readRows} from './rows';

/**
 * Ranks every row, then scores the best ten again from current data. A row can
 * score too high, as when its last free slot is on hold, so this continues
 * until no remaining row could beat the fifth.
 */
export async function readShortlist(
  context: Context,
  fitOf: (row: DirectoryRow) => Fit,
  now: number,
  except: string[],
): Promise<Candidate[]> {
  const waiting = (await readRows(context.db, now))
    .filter(({id}) => !except.includes(id))
    .map(fitOf)
    .sort(bestFirst);
  const checked: (Fit & {therapist: ListedTherapist})[] = [];

  let count = SHORTLIST_COUNT;
  while (count > 0) {
    const ids = waiting.splice(0, count).map(({row}) => row.id);
    const current = await readCurrentTherapists(context, ids, now);
    checked.push(
      ...current.map(({therapist, row}) => ({...fitOf(row), therapist})),
    );
    const [rival] = waiting;
    count = rival
      ? MATCH_COUNT - checked.filter(({score}) => score >= rival.score).length
      : 0;
  }

  return checked
    .sort(bestFirst)
    .slice(0, SHORTLIST_COUNT)
    .map(
      ({
        therapist,
        score,
        band,
        grounds,
        fitsGender,
        fitsCountry,
        fitsTime,
      }) => ({
        ...therapist,
        score,
        band,
        grounds,
        fitsGender,
        fitsCountry,
        fitsTime,
      }),
    );
}
