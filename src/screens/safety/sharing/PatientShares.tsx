import Siren from 'lucide-react-native/icons/siren';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {Section} from '../../../components/Section';
import {useKeys} from '../../../hooks/useKeys';
import {MoodChart} from '../../../components/MoodChart';
import {EmergencySheet} from './EmergencySheet';
import {SealedForOldKey} from './SealedForOldKey';
import {SharedWhen} from './SharedWhen';
import {useShared, type Pair} from './useShared';

/** On Patient detail: what the patient has chosen to give. */
export function PatientShares({pair}: {pair: Pair}) {
  const {t} = useTranslation();
  const {query, item: details} = useShared('emergencyDetails', pair);
  const {item: summary} = useShared('moodSummaries', pair);
  const [helping, setHelping] = useState(false);
  const name = pair.patientName;
  const given = details?.content ? 'shared' : 'locked';

  // The notes on the same screen ask for the recovery code.
  if (!useKeys().canRead) {
    return null;
  }
  return (
    <>
      {summary && (
        <Section title={t('sharing.moodSummaries.title')}>
          {summary.content ? (
            <MoodChart days={summary.content.days} />
          ) : (
            <SealedForOldKey name={name} />
          )}
          <SharedWhen item={summary} />
        </Section>
      )}
      <ListRow
        icon={Siren}
        title={t('sharing.help.title')}
        subtitle={
          query.data && t(`sharing.help.${details ? given : 'notShared'}`)
        }
        onPress={() => setHelping(true)}
      />
      <EmergencySheet
        pair={pair}
        visible={helping}
        onClose={() => setHelping(false)}
      />
    </>
  );
}
