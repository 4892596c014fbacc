import {useTranslation} from 'react-i18next';
import {useKeys} from '../../../hooks/useKeys';
import {useObservable} from '../../../hooks/useObservable';
import {useVault} from '../../../hooks/useVault';
import {StuckChange} from './StuckChange';

/** Tells of queued changes that will not open. A phone that still lacks its key is asked for that instead. */
export function UnreadableChanges() {
  const {t} = useTranslation();
  const {queue} = useVault();
  const count = useObservable(queue.unreadable).length;

  return useKeys().status === 'ready' && count > 0 ? (
    <StuckChange
      text={t('sync.unreadable', {count})}
      onRetry={queue.load}
      onDiscard={queue.discardUnreadable}
    />
  ) : null;
}
