import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {signOut} from '../services/account/signOut';
import type {Loss} from '../services/account/signOutLosses';
import {rereadChoices} from '../store/phoneSlice';
import {useKeys} from '../hooks/useKeys';
import {useAppDispatch} from '../store/hooks';
import {showFailure} from '../utils/toast';
import {Banner} from './Banner';
import {ConfirmSheet} from './ConfirmSheet';

/** Not a mutation, because signing out empties the cache halfway through. */
export function useSignOutAttempt() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  async function attempt(warnedOf: Parameters<typeof signOut>[1]) {
    setBusy(true);
    try {
      return await signOut(services, warnedOf);
    } finally {
      await rereadChoices(services, dispatch);
      setBusy(false);
    }
  }

  return {attempt, busy};
}

/** Signs out, after a warning if that would lose unsent work or the only copy of a key. The owner draws `sheet`. */
export function useSignOut() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canRead} = useKeys();
  const {attempt, busy} = useSignOutAttempt();
  const [losses, setLosses] = useState<Loss[]>([]);
  const proceed = () => attempt(losses).then(setLosses, showFailure);

  const seeCode = {
    label: t('sealing.seeCode'),
    onPress() {
      setLosses([]);
      navigation.navigate('RecoveryCode');
    },
  };

  function describe(loss: Loss) {
    switch (loss.kind) {
      case 'unsent':
        return {text: t('signOut.unsent', {count: loss.count})};
      case 'withdrawal':
        return {text: t(`signOut.withdrawal.${loss.of}`)};
      case 'unreadKey':
        return {text: t('signOut.unreadKey')};
      default:
        return {
          text: t(`signOut.${loss.kind}`),
          action: canRead ? seeCode : undefined,
        };
    }
  }

  return {
    start: proceed,
    sheet: (
      <ConfirmSheet
        visible={losses.length > 0}
        title={t('signOut.title')}
        text={t('signOut.text')}
        confirm={{
          variant: 'danger',
          label: t('signOut.anyway'),
          busy,
          onPress: proceed,
        }}
        onClose={() => setLosses([])}>
        {losses.map(describe).map(banner => (
          <Banner key={banner.text} tone="warning" {...banner} />
        ))}
      </ConfirmSheet>
    ),
  };
}
