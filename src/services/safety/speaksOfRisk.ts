import {textOf, type Answers} from '../../../domain/forms/form';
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

export const speaksOfRisk = async (answers: Answers): Promise<boolean> =>
  (await questionsWithRisk(answers)).length > 0;
