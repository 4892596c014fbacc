import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {detectInBackground} from '../../services/safety/detectInBackground';
import {helpOffered} from '../../store/crisisOfferSlice';
import {useAppDispatch, useAppStore} from '../../store/hooks';

/** Long enough for "me quiero cortar" to become "me quiero cortar el pelo". */
const TYPING_PAUSE = 700;

/**
 * Reads what someone writes, on the device, at each pause and as it is sent,
 * saved or left. Words of danger raise `CrisisOffer`, once for each text.
 */
export function CrisisCheck({text}: {text: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [writer] = useState(() => store.getState().account.status);
  const unchecked = useRef('');
  const writing = useRef({offered: false});

  // It runs to its end, also once the text has been sent or its screen has closed.
  const check = useEffectEvent(async () => {
    const words = unchecked.current;
    const own = writing.current;
    unchecked.current = '';
    const found = words && !own.offered && (await detectInBackground(words));
    if (found && !own.offered) {
      own.offered = true;
      dispatch(helpOffered(writer));
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(
        `${t('crisis.offer.text')} ${t('crisis.offer.open')}`,
      );
    }
  });

  useEffect(() => {
    if (text === '') {
      check();
      writing.current = {offered: false};
    }
    unchecked.current = text;
    const pause = setTimeout(() => check(), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [text]);
  useEffect(
    () => () => {
      check();
    },
    [],
  );

  return null;
}
