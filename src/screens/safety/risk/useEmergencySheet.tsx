import Siren from 'lucide-react-native/icons/siren';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {EmergencySheet} from '../sharing/EmergencySheet';
import type {Pair} from '../sharing/useShared';

/** One tap to a patient's emergency details, which are fetched only then. `button` is for an `IconButton`, and the caller draws `sheet`. */
export function useEmergencySheet(pair: Pair) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);

  return {
    button: {
      icon: Siren,
      label: t('risk.detailsOf', {name: pair.patientName}),
      onPress() {
        Keyboard.dismiss();
        setOpen(true);
      },
    },
    sheet: (
      <EmergencySheet
        pair={pair}
        visible={open}
        onClose={() => setOpen(false)}
      />
    ),
  };
}
