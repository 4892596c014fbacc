import {useTranslation} from 'react-i18next';
import type {Submission} from '../../../../../domain/record/intake/submission';
import type {OpenedItem} from '../../../../../domain/sealing/changes';
import {Banner} from '../../../../components/Banner';
import {useFormat} from '../../../../hooks/useFormat';
import {RefusedChange} from '../../../sealing/items/RefusedChange';

interface SentStatusProps {
  item: OpenedItem<Submission>;
  /** The therapist's. */
  name: string;
}

/** When the server took it, or that it has not yet. */
export function SentStatus({item, name}: SentStatusProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {kind} = item.content;

  if (item.state === 'queued') {
    return <Banner tone="neutral" text={t('intake.queued', {name})} />;
  }
  return item.state === 'sent' ? (
    <Banner
      tone={kind === 'withdrawal' ? 'warning' : 'success'}
      text={t(`intake.sent.${kind}`, {
        name,
        ...format.moment(item.at, 'withYear'),
      })}
    />
  ) : (
    <RefusedChange item={item} />
  );
}
