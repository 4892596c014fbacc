import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/ServicesContext';
import {usePhoneChoices} from '../hooks/usePreferences';
import {i18n} from '../i18n';
import {USUAL_LOCK_MINUTES} from '../services/account/phoneChoices';
import {useAppSelector} from '../store/hooks';
import {showInfo} from '../utils/toast';

/** Turns the app lock on where the phone has a screen lock, unless it was turned off in Settings. */
export function useLockByDefault(): void {
  const {hasScreenLock} = useServices();
  const {lockMinutes, lockDeclined, choose} = usePhoneChoices();
  const isKnown = useAppSelector(({phone}) => phone.lock !== 'unknown');
  const isDue = isKnown && lockMinutes === null && !lockDeclined;

  const turnOn = useEffectEvent(() => {
    // A failure to save replaces this with its own message.
    showInfo(i18n.t('lock.turnedOn'));
    choose({lockMinutes: USUAL_LOCK_MINUTES});
  });

  useEffect(() => {
    let isWanted = isDue;
    if (isDue) {
      hasScreenLock().then(has => has && isWanted && turnOn());
    }
    return () => {
      isWanted = false;
    };
  }, [isDue, hasScreenLock]);
}
