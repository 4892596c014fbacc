import type {Answers} from '../../../../../domain/core/forms/form';
import {contactAnswers} from '../../../../../domain/record/intake/emergency';
import {useFormat} from '../../../../hooks/useFormat';
import {useUser} from '../../../../hooks/useUser';
import {useQuestionnaireQuery} from '../../../../store/directory';
import {useShared} from '../../../safety/sharing/useShared';
import type {SentProps} from './WithSubmissions';

/** What a patient need not type again. Their `matching` answers go only if they choose. */
export function useKnownAnswers({thread, sent: {intake}}: SentProps) {
  const {dateOf} = useFormat();
  const {displayName} = useUser();
  const emergency = useShared('emergencyDetails', thread);
  const response = useQuestionnaireQuery().data;
  const known: Answers = {
    fullName: displayName,
    ...(intake?.content.kind === 'intake' && intake.content.answers),
    ...contactAnswers(emergency.item?.content?.contact),
  };
  const matching: Answers | undefined = response
    ? {
        ...Object.fromEntries(
          Object.entries(response.answers).map(([id, one]) => [
            id,
            String(one),
          ]),
        ),
        answeredOn: dateOf(response.completedAt),
      }
    : undefined;

  return {known, matching, emergency};
}
