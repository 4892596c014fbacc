import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignOutMutation} from '../store/account';
import {useKeys} from '../store/store';
import {useCountUnsentMutation} from '../store/vault';
import {Banner} from './Banner';
import {ConfirmSheet} from './ConfirmSheet';

/** Signs out, after a warning if that would lose unsent work or the only copy of the key. The owner draws `sheet`. */
export function useSignOut() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, codeSaved} = useKeys();
  const [signOut, {isLoading, error}] = useSignOutMutation();
  const [countUnsent, {data: unsent = 0}] = useCountUnsentMutation();
  const [warning, setWarning] = useState(false);
  const unsavedCode = status === 'ready' && !codeSaved;

  function showCode() {
    setWarning(false);
    navigation.navigate('RecoveryCode');
  }

  return {
    async start() {
      if ((await countUnsent()).data || unsavedCode) {
        setWarning(true);
      } else {
        signOut();
      }
    },
    sheet: (
      <ConfirmSheet
        visible={warning}
        title={t('keys.signOut.title')}
        text={t('keys.signOut.text')}
        failure={error}
        confirm={{
          variant: 'danger',
          label: t('keys.signOut.anyway'),
          busy: isLoading,
          onPress: signOut,
        }}
        onClose={() => setWarning(false)}>
        {unsent > 0 && (
          <Banner
            tone="warning"
            text={t('keys.signOut.unsent', {count: unsent})}
          />
        )}
        {unsavedCode && (
          <Banner
            tone="warning"
            text={t('keys.signOut.unsavedCode')}
            action={{label: t('keys.seeCode'), onPress: showCode}}
          />
        )}
      </ConfirmSheet>
    ),
  };
}
