import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppStore} from '../store/hooks';
import {editsKept} from '../store/keptEditsSlice';
import {showInfo} from '../utils/toast';

/** Keeps the unsaved edits of a form that is closed from a screen above it, and gives them back when it next opens. */
export function useKeptEdits<Edits>(
  unsaved: Edits | undefined,
  restore?: (edits: Edits) => void,
): void {
  const {t} = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const {name, params} = useRoute();
  const form = JSON.stringify([name, params]);

  const giveBack = useEffectEvent(() => {
    const edits = store.getState().keptEdits[form];
    if (edits && restore) {
      store.dispatch(editsKept({form}));
      restore(JSON.parse(edits));
      showInfo(t('common.leave.restored'));
    }
  });
  const keep = useEffectEvent(() => {
    if (restore && !navigation.isFocused()) {
      store.dispatch(editsKept({form, edits: JSON.stringify(unsaved)}));
    }
  });

  useEffect(() => {
    giveBack();
    return navigation.addListener('beforeRemove', () => keep());
  }, [navigation]);
}
