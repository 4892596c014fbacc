import {textOf, type Answers} from '../../../domain/forms/form';
import {detectInBackground} from './detectInBackground';

/** Reads each answer by itself, as the patient's phone did. */
export async function speaksOfRisk(answers: Answers): Promise<boolean> {
  for (const answer of Object.values(answers)) {
    if (await detectInBackground(textOf(answer))) {
      return true;
    }
  }
  return false;
}
