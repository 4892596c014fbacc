import {useState} from 'react';
import {Revealed} from '../Revealed';
import {CrisisCard} from '../crisis/CrisisCard';

/** Stands under a question. The Crisis card comes into sight as a risk answer is chosen, and waits quietly under one from a draft. */
export function RiskAnswerCard({isRisk}: {isRisk: boolean}) {
  const [isFromDraft, setIsFromDraft] = useState(isRisk);
  if (isFromDraft && !isRisk) {
    setIsFromDraft(false);
  }

  if (!isRisk) {
    return null;
  }
  return isFromDraft ? (
    <CrisisCard />
  ) : (
    <Revealed>
      <CrisisCard isNew />
    </Revealed>
  );
}
