import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {detectCrisis} from '../../../../domain/safety/detection/detectCrisis';
import {helpOffered} from '../../../store/crisisOfferSlice';
import {useAppDispatch} from '../../../store/hooks';

/** Long enough for "me quiero cortar" to become "me quiero cortar el pelo". */
const TYPING_PAUSE = 700;

/**
 * Reads what a patient writes, on the device, at each pause and as it is sent,
 * saved or left. Words of danger raise `CrisisOffer`, once for each text.
 */
export function CrisisCheck({text}: {text: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unchecked = useRef('');
  const offered = useRef(false);

  const check = useEffectEvent(() => {
    if (
      unchecked.current &&
      !offered.current &&
      detectCrisis(unchecked.current)
    ) {
      offered.current = true;
      dispatch(helpOffered());
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(
        `${t('crisis.offer.text')} ${t('crisis.offer.open')}`,
      );
    }
    unchecked.current = '';
  });

  useEffect(() => {
    if (text === '') {
      check();
      offered.current = false;
    }
    unchecked.current = text;
    const pause = setTimeout(() => check(), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [text]);
  useEffect(() => () => check(), []);

  return null;
}
