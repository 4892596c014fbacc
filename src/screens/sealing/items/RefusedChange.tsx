import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {revisionOf, type Item} from '../../../../domain/sealing/changes';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {showFailure} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';
import {DiscardSheet} from './DiscardSheet';

/** Goes under an item that the server would not take, which stays until its author decides. */
export function RefusedChange({item}: {item: Item}) {
  const {t} = useTranslation();
  const {queue} = useVault();
  const [asking, setAsking] = useState(false);
  const changeId = revisionOf(item);

  if (item.state !== 'refused' || !changeId) {
    return null;
  }
  return (
    <Column gap={0}>
      <Banner tone="danger" text={t('sealing.refused')} />
      <Row spread wrap>
        <Button
          variant="text"
          label={t('sealing.discard')}
          onPress={() => setAsking(true)}
        />
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={() => queue.retry(changeId).catch(showFailure)}
        />
      </Row>
      <DiscardSheet
        visible={asking}
        onDiscard={() => queue.discard(changeId).catch(showFailure)}
        onClose={() => setAsking(false)}
      />
    </Column>
  );
}
