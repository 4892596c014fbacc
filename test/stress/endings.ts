import {forfeitedIn} from '../../domain/privacy/accountClosure';
import {
  closeAccount,
  restoreAccount,
} from '../../functions/src/privacy/closeAccount';
import {applyAccountChanges} from '../../functions/src/privacy/applyAccountChange';
import {quoteAccountClosure} from '../../functions/src/privacy/accountClosureTerms';
import {
  archivePatient,
  restorePatient,
} from '../../functions/src/record/patients/archive';
import {
  closeThread,
  reopenThread,
} from '../../functions/src/messages/closeThread';
import {
  blockPatient,
  unblockPatient,
} from '../../functions/src/record/patients/block';
import {decideProfile} from '../../functions/src/verification/review';
import {sweepProfiles} from '../../functions/src/verification/applyRevision';
import {any} from './picks';

const isOpenPlan = ({status}) => ['proposed', 'active'].includes(status);
const isEnded = ({endedAt, archived, blockedAt}) =>
  endedAt || archived || blockedAt;

const plansOf = ({carePlans}, thread) =>
  carePlans.filter(plan => isOpenPlan(plan) && plan.threadId === thread.id);

/** Someone's open plans and coming sessions. */
const engagementsOf = ({bookings, carePlans, now}, {id}) =>
  [
    ...carePlans.filter(isOpenPlan),
    ...bookings.filter(
      ({status, startAt}) => status === 'confirmed' && startAt > now,
    ),
  ].filter(({patientId, therapistId}) => [patientId, therapistId].includes(id));

/** Each kind of ending: where it is recorded, and what may not outlive it. */
const KINDS = {
  threads: {hasEnded: isEnded, standing: plansOf},
  users: {hasEnded: ({deletedAt}) => deletedAt, standing: engagementsOf},
  therapistProfiles: {
    hasEnded: ({status}) => status === 'suspended',
    standing: engagementsOf,
  },
};

export function* checkEndings(books) {
  for (const [name, {hasEnded, standing}] of Object.entries(KINDS)) {
    for (const ended of books[name].filter(hasEnded)) {
      for (const {id} of standing(books, ended)) {
        yield `${id} outlived the ending of ${name}/${ended.id}`;
      }
    }
  }
}

export async function readStanding({context: {db, now}}) {
  const read = async (name, statuses) =>
    (await db.collection(name).where('status', 'in', statuses).get()).docs.map(
      one => one.data(),
    );
  const [bookings, carePlans] = await Promise.all([
    read('bookings', ['confirmed']),
    read('carePlans', ['proposed', 'active']),
  ]);
  return {bookings, carePlans, now: now()};
}

/** Undoes an ending. The final check will not see it, so this one fails if anything from before is still there. */
const undoing =
  (name, undo) =>
  async (stage, {picks: [pick]}) => {
    const {world} = stage;
    const {hasEnded, standing} = KINDS[name];
    const chosen = any((await world.list(name)).filter(hasEnded), pick);
    const before = chosen && standing(await readStanding(world), chosen);
    const ended = chosen && (await world.read(`${name}/${chosen.id}`));
    if (ended && hasEnded(ended)) {
      await undo(stage, ended);
      const survivor = standing(await readStanding(world), ended).find(({id}) =>
        before.some(earlier => earlier.id === id),
      );
      if (survivor) {
        throw new Error(
          `${survivor.id} outlived the ending of ${name}/${ended.id}`,
        );
      }
    }
  };

export function endThread({world, scene}, {picks: [who, whom, how], coin}) {
  const [patient, therapist] = [
    any(scene.patients, who),
    any(scene.therapists, whom),
  ];
  return coin
    ? world.call(closeThread, patient, {therapistId: therapist.id})
    : world.call(any([archivePatient, blockPatient], how), therapist, {
        patientId: patient.id,
      });
}

const decide = ({world, scene}, {id, revision}, verdict) =>
  world.call(decideProfile, scene.verifier, {
    therapistId: id,
    revision,
    verdict,
    reason: 'Quejas repetidas.',
  });

export async function settleEndings({world}) {
  await applyAccountChanges.run(world.context);
  await sweepProfiles.run(world.context);
}

/** Undoing outweighs ending, or the three therapists would be gone for most of a run. */
export const ENDINGS = {
  endThread: [2, endThread],
  resumeThread: [
    3,
    undoing(
      'threads',
      ({world}, {patientId, therapistId, archived, blockedAt}) =>
        archived || blockedAt
          ? world.call(
              blockedAt ? unblockPatient : restorePatient,
              {id: therapistId},
              {patientId},
            )
          : world.call(reopenThread, {id: patientId}, {therapistId}),
    ),
  ],
  endAccount: [
    2,
    async (stage, {picks: [who, how]}) => {
      const {world, scene} = stage;
      const way = any(
        [
          'patients',
          'patients',
          'patients',
          'patients',
          'therapists',
          'suspend',
        ],
        how,
      );
      const user = any(scene[way] ?? scene.therapists, who);
      if (way === 'suspend') {
        return decide(
          stage,
          await world.read(`therapistProfiles/${user.id}`),
          way,
        );
      }
      const terms = await world.call(quoteAccountClosure, user, {});
      return world.call(closeAccount, user, {forfeited: forfeitedIn(terms)});
    },
  ],
  restoreAccount: [
    4,
    undoing('users', ({world}, user) => world.call(restoreAccount, user, {})),
  ],
  reinstate: [
    3,
    undoing('therapistProfiles', (stage, profile) =>
      decide(stage, profile, 'reinstate'),
    ),
  ],
  settleEndings: [1, settleEndings],
};
