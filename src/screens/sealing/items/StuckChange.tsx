import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, type BannerProps} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Layout';
import {showFailure} from '../../../utils/toast';
import {DiscardSheet} from './DiscardSheet';

interface DecisionProps extends Pick<BannerProps, 'text' | 'tone'> {
  choices: {label: string; choose(): Promise<unknown> | void}[];
}

/** Something in the queue that waits for its author's word. */
export function Decision({choices, ...banner}: DecisionProps) {
  return (
    <Column gap={0}>
      <Banner {...banner} />
      <Row spread wrap>
        {choices.map(({label, choose}) => (
          <Button
            key={label}
            variant="text"
            label={label}
            onPress={() => choose()?.catch(showFailure)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface StuckChangeProps {
  text: string;
  onRetry(): Promise<unknown>;
  onDiscard(): Promise<unknown>;
}

/** Writing that cannot be sent, to try again or to discard for good. */
export function StuckChange({text, onRetry, onDiscard}: StuckChangeProps) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Decision
        tone="danger"
        text={text}
        choices={[
          {label: t('sealing.discard'), choose: () => setAsking(true)},
          {label: t('common.retry'), choose: onRetry},
        ]}
      />
      <DiscardSheet
        visible={asking}
        onDiscard={() => onDiscard().catch(showFailure)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
