import {SECOND} from '../../core/time';

/** Six breaths a minute, longer out than in, and with none held. */
export const PHASES = {in: 4 * SECOND, out: 6 * SECOND};
const BREATH = PHASES.in + PHASES.out;

export const BREATHING_MINUTES = [1, 3, 5];
export const USUAL_BREATHING_MINUTES = 3;

export type Phase = keyof typeof PHASES;

/** Where the pace stands after some milliseconds of breathing. */
export function paceAt(elapsed: number): {phase: Phase; secondsLeft: number} {
  const inBreath = elapsed % BREATH;
  const phase = inBreath < PHASES.in ? 'in' : 'out';
  const end = phase === 'in' ? PHASES.in : BREATH;
  return {phase, secondsLeft: Math.ceil((end - inBreath) / SECOND)};
}

/** After a pause the breath that was cut short starts again. */
export const breathStartOf = (elapsed: number): number =>
  elapsed - (elapsed % BREATH);
