import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {notesOn} from '../../../domain/sealing/lists';
import {Banner} from '../../components/Banner';
import {useKeys} from '../../hooks/useKeys';
import {useRecord} from '../../hooks/useRecord';
import {DraftNotice} from '../sealing/items/DraftNotice';
import {KeyReminder} from '../sealing/keys/KeyReminder';
import {LockedLine} from '../sealing/keys/LockedLine';

/** What a record lacks on this phone. */
export function RecordGaps({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const {locked, awaitsMore} = useRecord(patientId);

  return (
    <>
      <LockedLine count={locked} />
      {awaitsMore && <Banner tone="warning" text={t('record.partial')} />}
    </>
  );
}

/** Its gaps, and the drafts that wait in it. */
export function RecordNotices({patientId}: {patientId: string}) {
  const navigation = useNavigation();
  const {locked} = useRecord(patientId);
  const gapsAskForCode = useKeys().status === 'needsCode' && locked > 0;

  return (
    <>
      {!gapsAskForCode && <KeyReminder evenIfLocked />}
      <RecordGaps patientId={patientId} />
      <DraftNotice
        list={notesOn(patientId)}
        onOpen={(noteId, draftId) =>
          navigation.navigate('NoteEditor', {patientId, noteId, draftId})
        }
      />
    </>
  );
}
