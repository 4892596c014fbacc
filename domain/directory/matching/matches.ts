import {z} from 'zod';
import {defineCall} from '../../core/serverCall';
import type {ListedTherapist} from '../browse';
import {byGenderThenCountry, type Fit, type TieBreakers} from './ranking';

export const MATCH_COUNT = 5;
export const SHORTLIST_COUNT = 10;

/** One of the best ten by the formula. */
export type Candidate = ListedTherapist &
  TieBreakers &
  Pick<Fit, 'score' | 'band' | 'grounds' | 'fitsTime'>;

/** The assistant's choice among the candidates, its favourite first. */
export interface MatchAdvice {
  summary: string;
  picks: {therapistId: string; reason: string}[];
}

export interface Match extends ListedTherapist, Pick<Fit, 'score' | 'grounds'> {
  /** Empty without the assistant, as the summary is. */
  reason: string;
}

export interface MatchList {
  summary: string;
  matches: Match[];
  /** The questionnaire was taken again, and matching the new answers failed. */
  fromEarlierAnswers?: true;
}

/** `matches/{patientId}`: who was suggested last. What can change about them is read afresh. */
export interface SavedMatches {
  patientId: string;
  summary: string;
  picks: {therapistId: string; score: number; reason: string}[];
  /** The `completedAt` of the questionnaire that they answer. */
  answeredAt: number;
  createdAt: number;
}

export const highestScoreFirst = (a: Match, b: Match): number =>
  b.score - a.score;

/**
 * The five to show, always sorted by score: advice picks them, and settles the
 * ties that gender and country leave. Advice that names a stranger, someone
 * twice or no one is dropped whole.
 */
export function chooseMatches(
  shortlist: Candidate[],
  advice: MatchAdvice | null = null,
): MatchList {
  const rest = new Map(shortlist.map(one => [one.listing.id, one]));
  const picked = (advice?.picks ?? []).flatMap(({therapistId, reason}) => {
    const candidate = rest.get(therapistId);
    rest.delete(therapistId);
    return candidate ? {...candidate, reason} : [];
  });
  if (advice && (picked.length === 0 || picked.length < advice.picks.length)) {
    return chooseMatches(shortlist);
  }
  const advised = [
    ...picked,
    ...[...rest.values()].map(one => ({...one, reason: ''})),
  ];
  const unplaced = [...advised].sort(byGenderThenCountry);
  const takeFirstOfTie = ({score}: Candidate) =>
    unplaced.splice(
      unplaced.findIndex(other => other.score === score),
      1,
    );
  return {
    summary: advice?.summary ?? '',
    matches: advised
      .slice(0, MATCH_COUNT)
      .flatMap(takeFirstOfTie)
      .map(({listing, nextSlot, firstMeeting, score, grounds, reason}) => ({
        listing,
        nextSlot,
        ...(firstMeeting && {firstMeeting}),
        score,
        grounds,
        reason,
      }))
      .sort(highestScoreFirst),
  };
}

/** Matches by the caller's stored questionnaire, and keeps the result. */
export const matchTherapistsCall = defineCall<MatchList>()({
  name: 'matchTherapists',
  roles: ['patient'],
  input: z.strictObject({}),
  hourlyLimit: 30,
});

/** Null until the patient has been matched. */
export const reopenMatchesCall = defineCall<MatchList | null>()({
  name: 'reopenMatches',
  roles: ['patient'],
  input: z.strictObject({}),
});
