import {useTranslation} from 'react-i18next';
import type {Parties} from '../../../../../domain/messages/thread';
import {Tag} from '../../../../components/Tag';
import {usePatient} from '../../../../hooks/useThreads';
import {homeReadModeOf} from '../useTasks';
import {useFollowUp} from './useFollowUp';

/** `Tareas: 1 de 3`, for Home. There is none for a patient who has no task. */
export function useTasksTag(pair: Parties) {
  const {t} = useTranslation();
  const thread = usePatient(pair.patientId).data;
  const {tally} = useFollowUp(thread ?? pair, homeReadModeOf(thread));

  return (
    tally && (
      <Tag
        tone={tally.done === tally.target ? 'success' : 'info'}
        label={t('assigning.tag', tally)}
      />
    )
  );
}
