import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../hooks/useOnline';
import {describeFailure} from '../utils/toast';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Skeleton} from './Skeleton';

interface LoadedProps<Data> {
  query: {
    data?: Data;
    currentData?: Data;
    error?: unknown;
    isFetching?: boolean;
    /** The phone's own copy may still answer, also offline. */
    isReading?: boolean;
    refetch(): unknown;
  };
  /** Shown for an empty list or a missing document. */
  empty?: ReactNode;
  skeletonRows?: number;
  /** Left out above a `ListScreen`'s rows, which draws the data itself. */
  children?(data: NonNullable<Data>): ReactNode;
}

/** Draws a query's loading, offline, error and empty states, and otherwise its data. */
export function Loaded<Data>({
  query,
  empty,
  skeletonRows,
  children,
}: LoadedProps<Data>) {
  const {t} = useTranslation();
  const online = useOnline();
  // After a failure, `data` may still answer an earlier argument.
  const data = query.error ? query.currentData : query.data;

  if (data === undefined && !online && !query.isReading) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('common.needsInternet')}
        text={t('common.loadsWhenOnline')}
      />
    );
  }
  if (data === undefined && query.error && !query.isFetching) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title={t('common.loadFailed')}
        text={describeFailure(query.error)}>
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      </EmptyState>
    );
  }
  if (data === undefined) {
    return <Skeleton rows={skeletonRows} />;
  }
  if (data === null) {
    return (
      empty ?? (
        <EmptyState
          icon={CloudAlert}
          tone="neutral"
          title={t('refusals.notFound')}
        />
      )
    );
  }
  return empty !== undefined && Array.isArray(data) && data.length === 0
    ? empty
    : children?.(data);
}
