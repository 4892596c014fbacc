import {useTranslation} from 'react-i18next';
import {STORAGE_ALLOWANCE_GB} from '../../../../domain/account/storage';
import {revisionOf, type Item} from '../../../../domain/sealing/changes';
import {useUser} from '../../../hooks/useUser';
import {useVault} from '../../../hooks/useVault';
import {Decision, StuckChange} from './StuckChange';

export type ItemStatus = Omit<Item, 'authorId' | 'content'>;

/** Goes under an item whose change the server would not take, which stays until its author decides. */
export function RefusedChange({item}: {item: ItemStatus}) {
  const {t} = useTranslation();
  const {queue} = useVault();
  const {storageFull} = useUser();
  const changeId = revisionOf(item) ?? '';
  const retry = () => queue.retry(changeId);
  const discard = () => queue.discard(changeId);

  if (item.state === 'undeleted' && item.lockedAt) {
    return (
      <Decision
        tone="warning"
        text={t('sync.locked')}
        choices={[{label: t('sealing.understood'), choose: discard}]}
      />
    );
  }
  if (item.state === 'undeleted') {
    return (
      <Decision
        tone="warning"
        text={t('sync.undeleted')}
        choices={[
          {label: t('common.delete'), choose: retry},
          {label: t('sync.keep'), choose: discard},
        ]}
      />
    );
  }
  return item.state === 'refused' ? (
    <StuckChange
      text={
        storageFull
          ? t('sealing.storageFull', {gigabytes: STORAGE_ALLOWANCE_GB})
          : t('sealing.refused')
      }
      onRetry={retry}
      onDiscard={discard}
    />
  ) : null;
}
