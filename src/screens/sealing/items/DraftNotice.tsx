import {useFocusEffect} from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {nameOf, type SealedList} from '../../../../domain/sealing/lists';
import {Banner} from '../../../components/Banner';
import {draftPath} from '../../../services/sealing/sealedStorage';
import {showFailure} from '../../../utils/toast';
import {useVault} from '../../../hooks/useVault';
import {NEW_ITEM} from './useEditor';

interface DraftNoticeProps {
  list: SealedList;
  onOpen(itemId?: string): void;
}

/** Leads back to writing that was left unsaved, by Back or by a closed app. */
export function DraftNotice({list, onOpen}: DraftNoticeProps) {
  const {t} = useTranslation();
  const {storage} = useVault();
  const folder = draftPath(nameOf(list));
  const [itemId, setItemId] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      storage
        .namesIn(folder)
        .then(
          ([name]) => setItemId(name?.slice(folder.length + 1)),
          showFailure,
        );
    }, [storage, folder]),
  );

  return itemId ? (
    <Banner
      icon={PenLine}
      text={t('sealing.draftWaiting')}
      action={{
        label: t('common.continue'),
        onPress: () => onOpen(itemId === NEW_ITEM ? undefined : itemId),
      }}
    />
  ) : null;
}
