import {decideProfile} from '../../functions/src/verification/review';

const deciding = (verdict, reason) => async (world, therapist) =>
  world.call(decideProfile, await world.account('verifier'), {
    therapistId: therapist.id,
    revision: (await world.read(`therapistProfiles/${therapist.id}`)).revision,
    verdict,
    reason,
  });

export const REASON = 'Acoso a una paciente.';
export const suspend = deciding('suspend', REASON);
export const reinstate = deciding('reinstate', '');
export const reject = deciding('reject', 'No se lee.');
export const approve = deciding('approve', '');
