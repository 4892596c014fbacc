import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../hooks/useKeys';
import {showFailure} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';
import {CodeCard} from './CodeCard';
import {CodeSheet} from './CodeSheet';
import {EarlierKeys} from './EarlierKeys';

interface SaveCodeProps {
  /** With it, the person may put this off. It is also called once they have confirmed. */
  onLeave?(): void;
  children?: ReactNode;
}

/** Shows the recovery code, and asks until the person says that they have saved it. */
export function SaveCode({onLeave, children}: SaveCodeProps) {
  const {t} = useTranslation();
  const {keyring} = useVault();
  const {codeSaved, lacksOldKey} = useKeys();
  const [key] = useState(keyring.current);
  const [entering, setEntering] = useState(false);

  return (
    <Screen
      title={t('sealing.title')}
      footer={
        !codeSaved && (
          <>
            <Button
              label={t('sealing.confirmSaved')}
              onPress={() => keyring.markSaved(key).then(onLeave, showFailure)}
            />
            {onLeave && (
              <Button
                variant="text"
                label={t('sealing.later')}
                onPress={onLeave}
              />
            )}
          </>
        )
      }>
      {children}
      <Text>{t('sealing.why')}</Text>
      <CodeCard secret={key.secret} />
      <EarlierKeys />
      {lacksOldKey && (
        <Button
          variant="text"
          label={t('sealing.enterOldCode')}
          onPress={() => setEntering(true)}
        />
      )}
      <Section title={t('sealing.limitsTitle')}>
        <Text variant="small" color="muted">
          {t('sealing.limits')}
        </Text>
      </Section>
      <CodeSheet visible={entering} onClose={() => setEntering(false)} />
    </Screen>
  );
}
