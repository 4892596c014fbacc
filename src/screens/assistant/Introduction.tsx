import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconLine} from '../../components/IconLine';
import {Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {showFailure} from '../../utils/toast';

const OPENERS = ['anxiety', 'sleep', 'session', 'unsure'] as const;

export function AssistantFacts() {
  const {t} = useTranslation();

  return (
    <>
      <IconLine variant="small" icon={Sparkles}>
        {t('assistant.facts.ai')}
      </IconLine>
      <IconLine variant="small" icon={EyeOff}>
        {t('assistant.facts.unread')}
      </IconLine>
      <IconLine variant="small" icon={Server}>
        {t('assistant.facts.server')}
      </IconLine>
    </>
  );
}

export function Introduction({
  onChoose,
}: {
  onChoose(text: string): Promise<void>;
}) {
  const {t} = useTranslation();
  const [sending, startSending] = useTransition();

  return (
    <>
      <Text variant="title">{t('assistant.greeting')}</Text>
      <Row wrap>
        {OPENERS.map(name => t(`assistant.openers.${name}`)).map(opener => (
          <Chip
            key={opener}
            role="button"
            label={opener}
            disabled={sending}
            onPress={() =>
              startSending(() => onChoose(opener).catch(showFailure))
            }
          />
        ))}
      </Row>
      <Card>
        <AssistantFacts />
      </Card>
    </>
  );
}
