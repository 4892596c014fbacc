import Gavel from 'lucide-react-native/icons/gavel';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {Button} from '../../../components/Button';
import {Loaded} from '../../../components/Loaded';
import {useCaseFileQuery} from '../../../store/support/desk';
import {CaseDetails} from './CaseDetails';
import {CaseDecisionSheet} from './CaseDecisionSheet';
import {StaleBanner} from './StaleBanner';
import {useDropDraftsOnceClosed} from './useDeskDraft';
import {useWhileInFront} from './useWhileInFront';

/** A case and its main action, for a screen of its own or for the pane beside the queue. */
export function useCaseView(caseId: string) {
  const {t} = useTranslation();
  const query = useCaseFileQuery({caseId}, useWhileInFront());
  // The sheet keeps the case as it was on opening, so that nothing changes under a decision.
  const [deciding, setDeciding] = useState<CaseFile>();
  const file = query.error ? query.currentData : query.data;
  const refresh = () => (query.isUninitialized ? undefined : query.refetch());
  useDropDraftsOnceClosed(file);

  return {
    file,
    isFetching: query.isFetching,
    refresh,
    content: (
      <>
        <StaleBanner query={query} />
        <Loaded query={query} skeletonRows={4}>
          {shown => <CaseDetails file={shown} onRefresh={refresh} />}
        </Loaded>
        {deciding && (
          <CaseDecisionSheet
            file={deciding}
            onClose={() => setDeciding(undefined)}
          />
        )}
      </>
    ),
    footer: file?.status === 'open' && (
      <Button
        icon={Gavel}
        label={t('decision.action')}
        busy={query.isFetching}
        onPress={() => setDeciding(file)}
      />
    ),
  };
}
