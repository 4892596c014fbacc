import {DAY, HOUR} from '../../domain/core/time';
import type {Context} from '../../functions/src/core/context';
import {countWeeks} from '../../functions/src/support/health/countWeeks';
import {asOf} from './clock';
import {createPatient} from './patients';
import {bookSession} from './sessions';

const NEWCOMERS = [
  {displayName: 'Aitana Soler', country: 'ES', therapistId: 'jordi-puig'},
  {displayName: 'Emiliano Tapia', country: 'MX', therapistId: 'ximena-alvarez'},
  {displayName: 'Iker Lasa', country: 'ES', therapistId: 'marta-echeverria'},
] as const;

/** Brings new patients and other currencies to the last few days, and counts the weeks. It goes after every other sample. */
export async function seedHealth(context: Context): Promise<void> {
  const thisHour = Math.floor(context.now() / HOUR) * HOUR;
  for (const [turn, {therapistId, ...account}] of NEWCOMERS.entries()) {
    const then = asOf(context, context.now() - turn * DAY);
    const patient = await createPatient(then, account);
    await bookSession(then, {
      patientId: patient.id,
      therapistId,
      startAt: thisHour + 5 * DAY,
    });
  }
  await countWeeks.run(context);
}
