import {textOf, type Answers} from '../../../domain/core/forms/form';
import {detectInBackground} from './detectInBackground';

/** The questions whose answers may speak of risk. It reads each by itself, as the patient's phone did. */
export async function questionsWithRisk(answers: Answers): Promise<string[]> {
  const found = [];
  for (const [id, answer] of Object.entries(answers)) {
    if (await detectInBackground(textOf(answer))) {
      found.push(id);
    }
  }
  return found;
}

/** Stops at the first such answer. */
export async function speaksOfRisk(answers: Answers): Promise<boolean> {
  for (const answer of Object.values(answers)) {
    if (await detectInBackground(textOf(answer))) {
      return true;
    }
  }
  return false;
}
