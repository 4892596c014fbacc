import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../hooks/useKeys';
import {showFailure} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';
import {CodeCard} from './CodeCard';

/** The keys on this phone that a newer one has replaced, each with its own code. */
export function EarlierKeys() {
  const {t} = useTranslation();
  const {keyring} = useVault();
  const {earlierKeys} = useKeys();
  const [chosen, setChosen] = useState<string>();
  const shown = earlierKeys.find(({publicKey}) => publicKey === chosen);
  const key = keyring.find(chosen);
  const close = () => setChosen(undefined);

  if (earlierKeys.length === 0) {
    return null;
  }
  return (
    <Section title={t('sealing.earlier.title')}>
      {earlierKeys.map(({publicKey, number, backup}) => (
        <ListRow
          key={publicKey}
          icon={KeyRound}
          title={t('sealing.earlier.name', {number})}
          subtitle={t(`sealing.earlier.${backup}`)}
          onPress={() => setChosen(publicKey)}
        />
      ))}
      {shown && key && (
        <Sheet
          visible
          title={t('sealing.earlier.name', {number: shown.number})}
          onClose={close}>
          <Text>{t('sealing.earlier.opens')}</Text>
          <CodeCard secret={key.secret} number={shown.number} />
          {shown.backup === 'unsaved' && (
            <Button
              label={t('sealing.earlier.confirmSaved')}
              onPress={() => keyring.markSaved(key).then(close, showFailure)}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}
